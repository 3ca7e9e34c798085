import { StyleSheet, View } from "react-native";
import EmptyState from "./EmptyState";
import HeaderBar from "./HeaderBar";
import ScrollPage from "./ScrollPage";

/** The `FallbackComponent` of react-error-boundary. */
const CrashScreen = ({ resetErrorBoundary }) => (
  <View style={styles.screen}>
    <HeaderBar title="Laurel" />
    <ScrollPage>
      <EmptyState
        tone="warning"
        icon="alert-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{
          label: "Back to Laurel",
          variant: "primary",
          onPress: () => resetErrorBoundary(),
        }}
      />
    </ScrollPage>
  </View>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });

export default CrashScreen;
