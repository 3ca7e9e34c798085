import { useEffect, useState } from "react";
import { BackHandler, StyleSheet } from "react-native";

import ActionButton from "../../components/common/ActionButton";
import ConfirmSheet from "../../components/common/ConfirmSheet";
import SheetHost from "../../components/common/SheetHost";
import useBackButton from "../../components/common/useBackButton";
import LockLayout from "../../components/lock/LockLayout";
import PasscodePad from "../../components/lock/PasscodePad";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useConnection";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useBiometricMethod, useQuickUnlock } from "../../hooks/useQuickUnlock";
import { useUnlockAttempts } from "../../hooks/useUnlockAttempts";

const LockScreen = () => {
  const { displayName } = useCurrentUser();
  const { switchUser } = useAccount();
  const { passcode, isBiometricEnabled } = useQuickUnlock().settings;
  const { entry, error, changeEntry, showPrompt } = useUnlockAttempts();
  const method = useBiometricMethod();
  const isOnline = useIsOnline();
  const [isOfflineWarningOpen, setIsOfflineWarningOpen] = useState(false);
  const canPrompt = isBiometricEnabled && Boolean(method);
  const promptAction = canPrompt
    ? { icon: method.icon, label: `Use ${method.name}`, onPress: () => showPrompt() }
    : null;

  // Back would otherwise navigate the covered screens.
  useBackButton(BackHandler.exitApp);

  useEffect(() => {
    if (canPrompt) showPrompt();
  }, [canPrompt, showPrompt]);

  return (
    <SheetHost>
      <LockLayout
        avatar={{ name: displayName }}
        title={displayName}
        message={passcode ? "Enter your passcode" : "Laurel is locked"}
        error={error}
        footer={
          <ActionButton
            variant="header"
            label="Switch user"
            onPress={() => (isOnline ? switchUser() : setIsOfflineWarningOpen(true))}
          />
        }
      >
        {passcode && (
          <PasscodePad
            value={entry}
            minLength={passcode.length}
            action={promptAction}
            onChange={changeEntry}
          />
        )}
        {!passcode && promptAction && (
          <ActionButton variant="overlay" style={styles.promptButton} {...promptAction} />
        )}
      </LockLayout>
      <ConfirmSheet
        isOpen={isOfflineWarningOpen}
        title="Signing in needs a connection"
        message="This phone is offline. If you switch user now, nobody can open Laurel until it reconnects. Unsent changes are kept."
        confirmLabel="Switch user anyway"
        isDestructive
        onConfirm={switchUser}
        onClose={() => setIsOfflineWarningOpen(false)}
      />
    </SheetHost>
  );
};

const styles = StyleSheet.create({
  promptButton: { alignSelf: "center", paddingHorizontal: spacing.xl },
});

export default LockScreen;
