import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createReadConfirmer } from "../../../domain/custody/readFilter";
import { columnStyle, MAX_COMPACT_FONT_SCALE, radius, spacing } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";
import { useIsLocked } from "../../hooks/useIsLocked";
import ActionButton from "../common/ActionButton";
import BottomSheet from "../common/BottomSheet";
import HeaderBar from "../common/HeaderBar";
import IconAction from "../common/IconAction";
import ConnectionStrip from "../sync/ConnectionStrip";
import CodeEntry from "./CodeEntry";
import Viewfinder from "./Viewfinder";

// Keeps the white controls legible over a bright picture.
const SCRIM_OPACITY = 0.45;

/** The camera with its viewfinder, torch and manual entry. See TagScanner for the props. */
const CameraPage = ({
  title,
  hint,
  hasCode,
  isPermitted,
  onClose,
  onCameraCode,
  onTypedCode,
  onError,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { camera, clock } = useAdapters();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const [confirmRead] = useState(() => createReadConfirmer(clock.getMonotonicTime));

  // A tag that drifts into view must not replace the person on screen.
  const handleRead = ({ data }) => {
    const code = !hasCode && !isEntryOpen && confirmRead(data);
    if (code) onCameraCode(code);
  };

  const submitTypedCode = (code) => {
    setIsEntryOpen(false);
    onTypedCode(code);
  };

  const entryButton = (
    <ActionButton
      variant="overlay"
      icon="keyboard-outline"
      label="Enter code"
      isCompact={!onClose}
      maxFontScale={MAX_COMPACT_FONT_SCALE}
      style={styles.entryButton}
      onPress={() => setIsEntryOpen(true)}
    />
  );

  return (
    <View style={[styles.page, { backgroundColor: colors.camera }]}>
      {isPermitted && isFocused && !isLocked && (
        <camera.Scanner
          isTorchOn={isTorchOn}
          onRead={handleRead}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.camera }]} />
      <HeaderBar
        isTransparent
        title={title}
        onClose={onClose}
        actions={
          <>
            {!onClose && entryButton}
            <IconAction
              variant="header"
              icon={isTorchOn ? "flashlight-off" : "flashlight"}
              label={isTorchOn ? "Turn torch off" : "Turn torch on"}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </>
        }
      />
      <ConnectionStrip />
      <Viewfinder hint={hint} hasCode={hasCode} />
      <View style={[styles.footer, onClose && { marginBottom: insets.bottom }]}>
        {children}
        {onClose && entryButton}
      </View>
      <BottomSheet isOpen={isEntryOpen} title="Enter code" onClose={() => setIsEntryOpen(false)}>
        <CodeEntry autoFocus onSubmit={submitTypedCode} />
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrim: { opacity: SCRIM_OPACITY },
  entryButton: { borderRadius: radius.full },
  footer: { ...columnStyle, gap: spacing.md, padding: spacing.lg },
});

export default CameraPage;
