import { StyleSheet, View } from "react-native";

import { useFeedState } from "../../hooks/useFeedState";
import RefreshBar from "../common/RefreshBar";
import ScrollPage from "../common/ScrollPage";
import SkeletonRows from "../common/SkeletonRows";

/** Shows a skeleton during the first sync of `collection`, then `children` under a bar if stale. */
const FeedLoader = ({ collection, children }) => {
  const { isAwaitingFirstSync, isRefreshing } = useFeedState(collection);
  if (isAwaitingFirstSync === undefined) return null;
  return (
    <View style={styles.container}>
      <RefreshBar isVisible={isRefreshing} />
      {isAwaitingFirstSync ? (
        <ScrollPage>
          <SkeletonRows />
        </ScrollPage>
      ) : (
        children
      )}
    </View>
  );
};

const styles = StyleSheet.create({ container: { flex: 1 } });

export default FeedLoader;
