import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import useAnnouncement from "./useAnnouncement";

const FieldFrame = ({ label, hint, error, style, children }) => {
  useAnnouncement(error && [label, error].filter(Boolean).join(": "));
  return (
    <View style={[styles.frame, style]}>
      {Boolean(label) && (
        <AppText variant="caption" weight="medium">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { gap: 6 } });

export default FieldFrame;
