import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

const SegmentedControl = ({ options, value, onChange }) => {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.headerControl }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.onHeader }]}>
              <AppText
                weight="semibold"
                color={isSelected ? "header" : "onHeader"}
                isCentered
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.button },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
    borderRadius: radius.button,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button - SEGMENT_INSET,
  },
});

export default SegmentedControl;
