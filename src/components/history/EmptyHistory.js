import { useIsOnline } from "../../hooks/useConnection";
import EmptyState from "../common/EmptyState";
import ScrollPage from "../common/ScrollPage";
import SkeletonRows from "../common/SkeletonRows";

const EmptyHistory = ({ isLoaded }) => {
  const isOnline = useIsOnline();
  return (
    <ScrollPage>
      {isLoaded && (
        <EmptyState
          icon="history"
          title="No changes recorded yet"
          message="Each change to this case appears here once it has synced, with who made it and when."
        />
      )}
      {!isLoaded && isOnline && <SkeletonRows />}
      {!isLoaded && !isOnline && (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title="History needs a connection"
          message="It will appear here when this phone is online again."
        />
      )}
    </ScrollPage>
  );
};

export default EmptyHistory;
