import { StyleSheet, View } from "react-native";

import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import EmptyState from "../common/EmptyState";
import RefreshBar from "../common/RefreshBar";
import ScrollPage from "../common/ScrollPage";
import SkeletonRows from "../common/SkeletonRows";

const UnloadedContent = ({ isUnavailable }) => (
  <ScrollPage>
    {isUnavailable ? (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Not on this phone yet"
        message="This part of the case will appear when there is a connection."
      />
    ) : (
      <SkeletonRows />
    )}
  </ScrollPage>
);

/** Shows `children` once the phone holds the case's `collection`, under a bar while it is stale. */
const CaseDetailLoader = ({ caseId, collection, children }) => {
  const { isLoaded, isUnavailable, isRefreshing } = useCaseDetailState(caseId, collection);
  return (
    <View style={styles.container}>
      <RefreshBar isVisible={isRefreshing} />
      {isLoaded ? children : <UnloadedContent isUnavailable={isUnavailable} />}
    </View>
  );
};

const styles = StyleSheet.create({ container: { flex: 1 } });

export default CaseDetailLoader;
