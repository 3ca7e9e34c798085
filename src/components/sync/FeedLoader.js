import { StyleSheet, View } from "react-native";

import { useFeedState } from "../../hooks/useFeedState";
import RefreshBar from "../common/RefreshBar";
import SkeletonPage from "../common/SkeletonPage";

/** Shows a skeleton during the first sync of `collection`, then `children` under a bar if stale. */
const FeedLoader = ({ collection, children }) => {
  const { isAwaitingFirstSync, isRefreshing } = useFeedState(collection);
  return (
    <View style={styles.container}>
      <RefreshBar isVisible={isRefreshing} />
      {isAwaitingFirstSync ? <SkeletonPage /> : children}
    </View>
  );
};

const styles = StyleSheet.create({ container: { flex: 1 } });

export default FeedLoader;
