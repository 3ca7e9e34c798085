import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCaseHistory } from "../../hooks/useCaseHistory";
import { useRecordContext } from "../../hooks/useRecordContext";
import DayGroupedList from "../lists/DayGroupedList";
import OlderPageFooter from "../lists/OlderPageFooter";
import EmptyHistory from "./EmptyHistory";
import HistoryRow from "./HistoryRow";

// Holds the rows in place when an event arrives above them, except at the top, where it is shown.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

const HistoryList = ({ caseId }) => {
  const context = useRecordContext();
  const { events, olderState, showOlder } = useCaseHistory(caseId);
  // Events are named after their task or contact, and those of a closed case are not prefetched.
  useCaseDetailState(caseId, "tasks");
  useCaseDetailState(caseId, "family");

  if (!events?.length) return <EmptyHistory isLoaded={Boolean(events)} />;

  const footer = (
    <OlderPageFooter
      noun="changes"
      needsConnection={olderState === "offline"}
      isFetching={olderState === "loading"}
      hasFailed={olderState === "failed"}
      showOlderPage={showOlder}
    />
  );
  return (
    <DayGroupedList
      documents={events}
      renderRow={(event, position) => <HistoryRow event={event} context={context} {...position} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListFooterComponent={olderState === "none" ? null : footer}
    />
  );
};

export default HistoryList;
