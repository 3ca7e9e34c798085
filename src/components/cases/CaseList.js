import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

import { useCaseCacheState, useCaseList } from "../../hooks/useCaseList";
import { useMemberNames } from "../../hooks/useMembers";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import { getSectionItemKey, getSectionItemType } from "../common/sectionItems";
import SectionLabel from "../common/SectionLabel";
import useListContentStyle from "../common/useListContentStyle";
import CaseActionsSheet from "./CaseActionsSheet";
import CaseListControls from "./CaseListControls";
import CaseListItem from "./CaseListItem";
import { getCaseListItems } from "./caseListItems";
import CaseListFooter from "./states/CaseListFooter";
import NoCasesState from "./states/NoCasesState";
import TodayStrip from "./TodayStrip";

// With an anchor, a case that is pinned or created would be inserted above the visible area.
const NO_SCROLL_ANCHOR = { disabled: true };

const CaseList = ({ view, onViewChange, searchText }) => {
  const { result, loadMore } = useCaseList({ view, searchText });
  const cacheState = useCaseCacheState();
  const { caseTypes } = useOrganisation();
  const memberNames = useMemberNames();
  const openCase = useOpenCase();
  const contentStyle = useListContentStyle({ hasFloatingAction: true });
  const [actionsCase, setActionsCase] = useState(null);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  if (!result || !cacheState) return null;
  if (cacheState.isEmpty) return <NoCasesState isSynced={cacheState.isComplete} />;

  const renderItem = ({ item: { title, row: caseRow, isFirst, isLast } }) => {
    if (!caseRow) return <SectionLabel isInList>{title}</SectionLabel>;
    return (
      <CaseListItem
        layout={view.layout}
        caseRow={caseRow}
        detail={memberNames[caseRow.directorId]}
        isFirst={isFirst}
        isLast={isLast}
        onOpen={openCase}
        onShowActions={setActionsCase}
      />
    );
  };

  const header = result.isSearch ? null : (
    <>
      <TodayStrip />
      <CaseListControls view={view} onChange={onViewChange} />
    </>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="case-list"
        data={getCaseListItems(result, view, caseTypes)}
        renderItem={renderItem}
        keyExtractor={getSectionItemKey}
        getItemType={getSectionItemType}
        ListHeaderComponent={header}
        ListFooterComponent={
          <CaseListFooter
            result={result}
            view={view}
            cacheState={cacheState}
            onViewChange={onViewChange}
          />
        }
        onEndReached={loadMore}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
      {actionsCase && (
        <CaseActionsSheet caseRow={actionsCase} onClose={() => setActionsCase(null)} />
      )}
    </>
  );
};

export default CaseList;
