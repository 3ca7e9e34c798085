import { StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import ActionButton from "../common/ActionButton";
import Card from "../common/Card";
import EmptyState from "../common/EmptyState";
import FormPage from "../common/FormPage";
import useLinkActions from "../links/useLinkActions";
import CodeEntry from "./CodeEntry";

const NO_PERMISSION = {
  title: "Camera access is off",
  message:
    "Laurel uses the camera only to read tags. Allow it in Settings, or type the code below.",
};

const CAMERA_FAILURE = {
  title: "The camera did not start",
  message: "Another app may be using it. Try again, or type the code below.",
};

/** Explains why there is no camera, and offers manual entry. */
const CameraUnavailable = ({ permission, onRequestPermission, onRetry, onCode, children }) => {
  const { openSettings } = useLinkActions();
  const isGranted = permission === "granted";
  return (
    <FormPage>
      <EmptyState
        isCompact
        icon="camera-off-outline"
        tone="neutral"
        {...(isGranted ? CAMERA_FAILURE : NO_PERMISSION)}
      >
        <View style={styles.actions}>
          {permission === "denied" && (
            <ActionButton variant="tonal" label="Allow camera" onPress={onRequestPermission} />
          )}
          {isGranted ? (
            <ActionButton variant="tonal" label="Try again" onPress={onRetry} />
          ) : (
            <ActionButton variant="tonal" label="Open Settings" onPress={openSettings} />
          )}
        </View>
      </EmptyState>
      <Card>
        <CodeEntry onSubmit={onCode} />
      </Card>
      {children}
    </FormPage>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});

export default CameraUnavailable;
