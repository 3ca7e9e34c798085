import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spacing } from "../../constants/theme";
import { useCodeEntry } from "../../hooks/useCodeEntry";
import AlertBanner from "../common/AlertBanner";
import AppText from "../common/AppText";
import useAnnouncement from "../common/useAnnouncement";
import CodeField from "./CodeField";

const formatDuration = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** The code boxes with their progress, error and pause. `activity` names what needs a connection. */
const CodeEntry = ({ activity, onSubmit, autoFocus = false }) => {
  const { colors } = useTheme();
  const { code, errorMessage, isSubmitting, pauseSeconds, changeCode } = useCodeEntry({
    activity,
    onSubmit,
  });
  const isPaused = pauseSeconds > 0;
  // The banner would be announced again each second.
  useAnnouncement(isPaused && "Too many attempts. Please wait.");

  return (
    <View style={styles.entry}>
      <CodeField
        value={code}
        error={errorMessage}
        onChange={changeCode}
        autoFocus={autoFocus}
        isDisabled={isPaused}
      />
      {isSubmitting && (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="caption" color="textSecondary">
            Checking the code
          </AppText>
        </View>
      )}
      {isPaused && (
        <AlertBanner
          tone="warning"
          icon="timer-sand"
          title="Too many attempts"
          message={`Try again in ${formatDuration(pauseSeconds)}`}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { gap: spacing.md },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});

export default CodeEntry;
