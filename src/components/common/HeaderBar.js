import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columnStyle, MAX_COMPACT_FONT_SCALE, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import IconAction from "./IconAction";

const CenteredTitle = ({ title, subtitle }) => (
  <View style={styles.centeredTitle}>
    <AppText
      role="heading"
      variant="heading"
      color="onHeader"
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {title}
    </AppText>
    {Boolean(subtitle) && (
      <AppText
        variant="caption"
        color="onHeaderSecondary"
        isCentered
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    )}
  </View>
);

const CenteredTitleRow = ({ title, subtitle, onBack, onClose, actions }) => (
  <View style={styles.centeredRow}>
    <View style={styles.side}>
      {onBack && (
        <IconAction
          variant="header"
          icon="chevron-left"
          iconSize={30}
          label="Back"
          onPress={() => onBack()}
        />
      )}
      {onClose && (
        <IconAction variant="header" icon="close" label="Close" onPress={() => onClose()} />
      )}
    </View>
    {Boolean(title) && <CenteredTitle title={title} subtitle={subtitle} />}
    <View style={[styles.side, styles.endSide, !title && styles.wideSide]}>{actions}</View>
  </View>
);

const LargeTitleRow = ({ title, overline, leading, actions }) => (
  <View style={styles.largeRow}>
    {leading}
    <View style={styles.largeTitle}>
      {Boolean(overline) && (
        <AppText
          variant="caption"
          color="onHeaderSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {overline}
        </AppText>
      )}
      <AppText
        role="heading"
        variant={overline ? "heading" : "title"}
        color="onHeader"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
    </View>
    {actions && <View style={styles.largeActions}>{actions}</View>}
  </View>
);

/** With `onBack` or `onClose` the title is centred; otherwise it is large and leads the row. */
const HeaderBar = ({ isTransparent = false, children, ...rowProps }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const TitleRow = rowProps.onBack || rowProps.onClose ? CenteredTitleRow : LargeTitleRow;

  return (
    <View
      style={[{ paddingTop: insets.top }, !isTransparent && { backgroundColor: colors.header }]}
    >
      <View style={columnStyle}>
        <TitleRow {...rowProps} />
        {children && <View style={styles.content}>{children}</View>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centeredRow: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  endSide: { justifyContent: "flex-end" },
  wideSide: { flexBasis: "auto", flexShrink: 1 },
  centeredTitle: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  largeRow: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  largeTitle: { flex: 1 },
  largeActions: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: 14 },
});

export default HeaderBar;
