import { FlashList } from "@shopify/flash-list";

import { formatRelativeDay } from "../../../domain/relativeDay";
import { useCaseDetailState } from "../../hooks/useCaseDetailState";
import { useCaseHistory } from "../../hooks/useCaseHistory";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRecordContext } from "../../hooks/useRecordContext";
import SectionLabel from "../common/SectionLabel";
import useListContentStyle from "../common/useListContentStyle";
import EmptyHistory from "./EmptyHistory";
import HistoryFooter from "./HistoryFooter";
import HistoryRow from "./HistoryRow";

// Holds the rows in place when an event arrives above them, except at the top, where it is shown.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 100 };

const toListItems = (events, now, timeZone) => {
  const days = events.map(({ createdAt }) => formatRelativeDay(createdAt, now, timeZone));
  return events.map((event, index) => ({
    event,
    day: days[index],
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
};

const getItemKey = ({ event }) => event.id;

const HistoryList = ({ caseId }) => {
  const context = useRecordContext();
  const now = useCurrentTime();
  const contentStyle = useListContentStyle();
  const { events, olderState, showOlder } = useCaseHistory(caseId);
  // Events are named after their task or contact, and those of a closed case are not prefetched.
  useCaseDetailState(caseId, "tasks");
  useCaseDetailState(caseId, "family");

  if (!events?.length) return <EmptyHistory isLoaded={Boolean(events)} />;

  const renderItem = ({ item: { event, day, isFirst, isLast } }) => (
    <>
      {isFirst && <SectionLabel isInList>{day}</SectionLabel>}
      <HistoryRow event={event} context={context} isFirst={isFirst} isLast={isLast} />
    </>
  );

  return (
    <FlashList
      data={toListItems(events, now, context.organisation.timeZone)}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListFooterComponent={<HistoryFooter olderState={olderState} onShowOlder={showOlder} />}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
    />
  );
};

export default HistoryList;
