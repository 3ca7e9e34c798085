import { useEffect, useMemo } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { isQuickUnlockEnabled } from "../../../domain/quickUnlock";
import { AdaptersContext, useAdapters } from "../../hooks/useAdapters";
import { IsLockedContext, useIsLocked } from "../../hooks/useIsLocked";
import { useQuickUnlock } from "../../hooks/useQuickUnlock";
import BrandBackground from "../common/BrandBackground";
import ToastHost from "../common/ToastHost";

const hideWhileLocked = (Component) => {
  const HiddenWhileLocked = (props) => (useIsLocked() ? null : <Component {...props} />);
  return HiddenWhileLocked;
};

// The date picker is a native modal, which no view can cover. The camera would go on scanning.
const createLockAwareAdapters = (adapters) => ({
  ...adapters,
  DatePicker: hideWhileLocked(adapters.DatePicker),
  camera: { ...adapters.camera, Scanner: hideWhileLocked(adapters.camera.Scanner) },
});

/** Covers `children` with `lockScreen` while locked. They stay mounted, with their unsaved text. */
const LockCover = ({ lockScreen, children }) => {
  const adapters = useAdapters();
  const lockAwareAdapters = useMemo(() => createLockAwareAdapters(adapters), [adapters]);
  const { settings, isLocked, isInBackground } = useQuickUnlock();
  // Covered from the moment it leaves, so that no frame shows before the timeout is checked.
  const isCovered = isLocked || (isInBackground && isQuickUnlockEnabled(settings));

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.covered]}
      >
        <AdaptersContext value={lockAwareAdapters}>
          <IsLockedContext value={isLocked}>{children}</IsLockedContext>
        </AdaptersContext>
        {!isLocked && <ToastHost />}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>{isLocked ? lockScreen : <BrandBackground />}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: "none" },
});

export default LockCover;
