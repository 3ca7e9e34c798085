import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";

const ButtonStack = ({ children }) => <View style={styles.stack}>{children}</View>;

const styles = StyleSheet.create({ stack: { gap: spacing.xs, paddingTop: spacing.xs } });

export default ButtonStack;
