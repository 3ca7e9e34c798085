import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import CountBadge from "./CountBadge";
import OverflowHint from "./OverflowHint";
import Touchable from "./Touchable";
import getTabItems from "./getTabItems";

/** Reads the screen options `title` and `tabBarBadge`. */
const TopTabBar = (tabBarProps) => {
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [tabCenters, setTabCenters] = useState({});
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const tabs = getTabItems(tabBarProps);
  const selectedCenter = tabCenters[tabs.find((tab) => tab.isSelected).key];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    scrollRef.current.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, windowWidth, isMotionReduced]);

  const storeTabCenter = (key, { x, width }) =>
    setTabCenters((centers) => ({ ...centers, [key]: x + width / 2 }));

  const handleScroll = ({ nativeEvent: { contentOffset } }) => {
    setIsAtStart(contentOffset.x < spacing.sm);
    setIsAtEnd(contentOffset.x + windowWidth > contentWidth - spacing.sm);
  };

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        {tabs.map(({ key, label, badgeCount, isSelected, touchableProps }) => (
          <Touchable
            key={key}
            onLayout={(event) => storeTabCenter(key, event.nativeEvent.layout)}
            style={styles.tab}
            {...touchableProps}
          >
            <AppText
              weight="medium"
              color={isSelected ? "primary" : "textSecondary"}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
            <CountBadge count={badgeCount} />
            {isSelected && <View style={[styles.underline, { backgroundColor: colors.primary }]} />}
          </Touchable>
        ))}
      </ScrollView>
      {!isAtStart && <OverflowHint edge="left" />}
      {!isAtEnd && contentWidth > windowWidth && <OverflowHint edge="right" />}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, justifyContent: "center" },
  tab: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
  },
  underline: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});

export default TopTabBar;
