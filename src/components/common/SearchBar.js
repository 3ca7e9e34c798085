import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing, typography } from "../../constants/theme";
import BaseInput from "./BaseInput";
import Icon from "./Icon";
import IconAction from "./IconAction";

const SearchBar = ({ value, onChangeText, placeholder, isOnHeader = true, ...inputProps }) => {
  const { colors } = useTheme();
  const backgroundColor = isOnHeader ? colors.surface : colors.neutralContainer;
  return (
    <View style={[styles.bar, { backgroundColor }]}>
      <Icon name="magnify" size={20} />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconAction
          icon="close"
          iconSize={20}
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.button,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
  },
});

export default SearchBar;
