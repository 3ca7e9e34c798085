import { useNavigation } from "@react-navigation/native";

import EmptyState from "../common/EmptyState";
import HeaderBar from "../common/HeaderBar";
import ScrollPage from "../common/ScrollPage";
import SkeletonRows from "../common/SkeletonRows";
import ConnectionStrip from "../sync/ConnectionStrip";

/** The screen of a case that SQLite is still reading, or that the phone does not hold. */
const MissingCase = ({ isLoading }) => {
  const navigation = useNavigation();
  return (
    <>
      <HeaderBar title="Case" onBack={navigation.goBack} />
      <ConnectionStrip />
      <ScrollPage>
        {isLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="cloud-sync-outline"
            tone="neutral"
            title="This case is not on this phone yet"
            message="It will open here as soon as it has synced."
          />
        )}
      </ScrollPage>
    </>
  );
};

export default MissingCase;
