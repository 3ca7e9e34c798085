import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { spacing } from "../../constants/theme";

const RowDivider = ({ style }) => {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }, style]} />;
};

const styles = StyleSheet.create({ divider: { height: 1, marginHorizontal: spacing.lg } });

export default RowDivider;
