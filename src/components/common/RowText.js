import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

const RowText = ({ label, description, color = "text" }) => (
  <View style={styles.text}>
    <AppText weight="medium" color={color}>
      {label}
    </AppText>
    {Boolean(description) && (
      <AppText variant="caption" color="textSecondary">
        {description}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ text: { flex: 1 } });

export default RowText;
