import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { columnStyle, MAX_COMPACT_FONT_SCALE, radius, spacing } from "../../constants/theme";
import AppText from "./AppText";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";
import getTabItems from "./getTabItems";

/** Reads the screen options `title`, `tabBarBadge`, `icon` and `selectedIcon`. */
const MainTabBar = (tabBarProps) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: bottom, backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {getTabItems(tabBarProps).map(
          ({ key, label, badgeCount, isSelected, options, touchableProps }) => {
            const color = isSelected ? "primary" : "textSecondary";
            const { icon, selectedIcon = icon } = options;
            return (
              <Touchable key={key} style={styles.tab} {...touchableProps}>
                <View aria-hidden>
                  <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
                  <CountBadge count={badgeCount} style={styles.badge} />
                </View>
                <AppText
                  variant="chip"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                  style={styles.label}
                >
                  {label}
                </AppText>
              </Touchable>
            );
          },
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...columnStyle, flexDirection: "row", paddingHorizontal: spacing.xs },
  // Tabs are equal where they fit; on a narrow phone the longest label takes the spare width.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "19%",
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.button,
  },
  badge: { position: "absolute", top: -5, left: 13 },
  label: { fontSize: 11, lineHeight: 14 },
});

export default MainTabBar;
