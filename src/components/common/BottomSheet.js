import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from "react-native-reanimated";
import { columnStyle, MOTION_DURATION_MS, radius, sizes, spacing } from "../../constants/theme";
import { useIsSheetCovered, useSheetDismissal } from "./SheetHost";
import AppText from "./AppText";
import SheetBody from "./SheetBody";
import SheetHeader from "./SheetHeader";
import { useToastClearance } from "./ToastLayoutProvider";
import useAnnouncement from "./useAnnouncement";
import useBackButton from "./useBackButton";
import useDragToDismiss from "./useDragToDismiss";

const Backdrop = ({ onPress }) => {
  const { colors } = useTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        testID="sheet-backdrop"
        tabIndex={-1}
        onPress={onPress}
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      />
    </Animated.View>
  );
};

const OpenSheet = ({
  onClose,
  title,
  label = title,
  message,
  header,
  footer,
  hasBackdrop = true,
  hasRows = false,
  isTall = false,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const closeSheet = () => onClose();
  const { dragGesture, dragStyle } = useDragToDismiss(closeSheet);
  const isCovered = useIsSheetCovered(hasBackdrop);
  const topMargin = Math.max(spacing.sm, useToastClearance());
  useBackButton(closeSheet);
  useSheetDismissal(closeSheet);
  useAnnouncement(label);

  return (
    <View aria-hidden={isCovered} pointerEvents="box-none" style={styles.layer}>
      {hasBackdrop && <Backdrop onPress={closeSheet} />}
      <KeyboardAvoidingView
        testID="sheet-container"
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.layer, { paddingTop: insets.top + topMargin }]}
      >
        <Animated.View
          entering={SlideInDown.duration(MOTION_DURATION_MS)}
          exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
          style={[styles.column, isTall && styles.tall]}
        >
          <Animated.View
            role="dialog"
            aria-label={label}
            aria-modal={hasBackdrop && !isCovered}
            onAccessibilityEscape={closeSheet}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.md },
              !hasBackdrop && { boxShadow: `0 0 0 1px ${colors.divider}` },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHeader title={title} onClose={closeSheet} />
              </View>
            </GestureDetector>
            {header && <View style={styles.header}>{header}</View>}
            <SheetBody hasFooter={Boolean(footer)}>
              {Boolean(message) && (
                <AppText color="textSecondary" style={styles.message}>
                  {message}
                </AppText>
              )}
              {children && <View style={hasRows ? styles.rows : styles.content}>{children}</View>}
            </SheetBody>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

/**
 * Renders through a portal, not a native modal, so that the lock screen can cover it.
 * A portal passes props on one render late, which moves the cursor of a controlled input: keep an
 * input's state in a component among `children`, not in the component that renders the sheet.
 */
const BottomSheet = ({ isOpen, ...sheetProps }) =>
  isOpen ? (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  ) : null;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, justifyContent: "flex-end" },
  column: { ...columnStyle, flexShrink: 1 },
  tall: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingHorizontal: sizes.sheetPadding, paddingVertical: spacing.sm },
  message: { paddingHorizontal: sizes.sheetPadding, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: sizes.sheetPadding, paddingVertical: spacing.xs },
  rows: { paddingHorizontal: sizes.sheetPadding - spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.sheetPadding, paddingTop: spacing.md },
});

export default BottomSheet;
