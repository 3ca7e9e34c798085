import { useState } from "react";

import AuthLayout from "../../components/auth/AuthLayout";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import MenuRow from "../../components/common/MenuRow";
import useBackButton from "../../components/common/useBackButton";
import PasscodeSetUp from "../../components/lock/PasscodeSetUp";
import { changeSetting } from "../../components/settings/changeSetting";
import { useBiometricMethod, useQuickUnlock } from "../../hooks/useQuickUnlock";

// No navigator is mounted yet to handle Android's back button.
const PasscodeStep = ({ onCancel }) => {
  useBackButton(onCancel);
  return <PasscodeSetUp onCancel={onCancel} />;
};

/** Shown until the user sets up quick unlock or declines. */
const QuickUnlockOfferScreen = () => {
  const { enableBiometrics, declineSetUp } = useQuickUnlock();
  const method = useBiometricMethod();
  const [isChoosingPasscode, setIsChoosingPasscode] = useState(false);

  if (isChoosingPasscode) return <PasscodeStep onCancel={() => setIsChoosingPasscode(false)} />;

  return (
    <AuthLayout
      title="Set up quick unlock"
      message="Laurel then locks when you reopen it and after 5 minutes away. Unlocking works offline."
    >
      <Card hasRows>
        <MenuRow
          icon="dialpad"
          label="App passcode"
          description="Recommended. Only you know it."
          onPress={() => setIsChoosingPasscode(true)}
        />
        {method && (
          <MenuRow
            icon={method.icon}
            label={method.label}
            description="On a shared phone, anyone who can unlock the phone can open Laurel as you."
            onPress={() => changeSetting(enableBiometrics)}
          />
        )}
      </Card>
      <ActionButton variant="text" label="Not now" onPress={() => changeSetting(declineSetUp)} />
    </AuthLayout>
  );
};

export default QuickUnlockOfferScreen;
