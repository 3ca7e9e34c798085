import { FlashList } from "@shopify/flash-list";

import { formatRelativeDay } from "../../../domain/relativeDay";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useOrganisation } from "../../hooks/useOrganisation";
import SectionLabel from "../common/SectionLabel";
import useListContentStyle from "../common/useListContentStyle";

const toListItems = (documents, now, timeZone) => {
  const days = documents.map(({ createdAt }) => formatRelativeDay(createdAt, now, timeZone));
  return documents.map((document, index) => ({
    document,
    day: days[index],
    isFirst: days[index] !== days[index - 1],
    isLast: days[index] !== days[index + 1],
  }));
};

const getItemKey = ({ document }) => document.id;

/**
 * Lists `documents`, which are sorted by `createdAt`, in one card a day. `renderRow(document,
 * { isFirst, isLast })` returns a `GroupedRow`. Other props go to the FlashList.
 */
const DayGroupedList = ({ documents, renderRow, ...listProps }) => {
  const { timeZone } = useOrganisation();
  const now = useCurrentTime();
  const contentStyle = useListContentStyle();

  const renderItem = ({ item: { document, day, isFirst, isLast } }) => (
    <>
      {isFirst && <SectionLabel isInList>{day}</SectionLabel>}
      {renderRow(document, { isFirst, isLast })}
    </>
  );

  return (
    <FlashList
      data={toListItems(documents, now, timeZone)}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      contentContainerStyle={{ ...contentStyle, paddingTop: 0 }}
      {...listProps}
    />
  );
};

export default DayGroupedList;
