import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import useListContentStyle from "./useListContentStyle";

const ScrollPage = ({ hasFloatingAction, contentStyle, ...scrollProps }) => {
  const pageStyle = useListContentStyle({ hasFloatingAction });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, pageStyle, contentStyle]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });

export default ScrollPage;
