import { dequal } from "dequal";
import { memo } from "react";

import CaseCard from "./CaseCard";
import CaseRow from "./CaseRow";

const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Pin and other actions" }];

const CaseListItem = ({ layout, caseRow, onOpen, onShowActions, ...itemProps }) => {
  const Item = layout === "card" ? CaseCard : CaseRow;
  const showActions = () => onShowActions(caseRow);
  return (
    <Item
      caseRow={caseRow}
      onPress={() => onOpen(caseRow.id)}
      onLongPress={showActions}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={showActions}
      {...itemProps}
    />
  );
};

// Compared by value: each read of the list returns new objects for the rows that changed position.
export default memo(CaseListItem, dequal);
