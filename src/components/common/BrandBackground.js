import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { LinearGradient } from "expo-linear-gradient";

const BrandBackground = ({ style, children }) => {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.header, colors.headerGradientEnd]}
      style={[styles.gradient, style]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({ gradient: { flex: 1 } });

export default BrandBackground;
