import { useIsOnline } from "../../../hooks/useConnection";
import EmptyState from "../../common/EmptyState";
import ScrollPage from "../../common/ScrollPage";
import SkeletonRows from "../../common/SkeletonRows";

const NoCasesContent = ({ isSynced }) => {
  const isOnline = useIsOnline();
  if (isSynced) {
    return (
      <EmptyState
        title={"No cases yet —\ncreate your first case"}
        message="A last name is enough to begin, with or without a connection."
      />
    );
  }
  if (isOnline) return <SkeletonRows rowCount={6} label="Loading cases" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title="Cases have not reached this phone yet"
      message="They will appear when you are back online. You can still open a new case."
    />
  );
};

/** The phone holds no case. Only a finished first sync shows that the organisation has none. */
const NoCasesState = ({ isSynced }) => (
  <ScrollPage hasFloatingAction>
    <NoCasesContent isSynced={isSynced} />
  </ScrollPage>
);

export default NoCasesState;
