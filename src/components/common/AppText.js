import { StyleSheet } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { fontFamilies, MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE } from "../../constants/theme";

const AppText = ({ variant = "body", color = "text", weight, isCentered, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={variant === "title" ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({ centered: { textAlign: "center" } });

export default AppText;
