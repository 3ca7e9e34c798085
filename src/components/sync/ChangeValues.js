import { StyleSheet, View } from "react-native";

import AppText from "../common/AppText";

/** `changes` come from `describeMutation`. */
const ChangeValues = ({ changes }) =>
  changes.map(({ label, text }) => (
    <View key={label} style={styles.change}>
      {label && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <AppText selectable weight={label ? "medium" : "regular"}>
        {text ?? "Left blank"}
      </AppText>
    </View>
  ));

const styles = StyleSheet.create({ change: { gap: 2 } });

export default ChangeValues;
