import { dequal } from "dequal";
import { memo } from "react";
import Animated, { FadeIn, FadeInDown, LayoutAnimationConfig } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "../../constants/theme";
import CaseCard from "./CaseCard";
import CaseRow from "./CaseRow";

const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Pin and other actions" }];

const CaseListItem = ({ layout, caseRow, onOpen, onShowActions, ...itemProps }) => {
  const Item = layout === "card" ? CaseCard : CaseRow;
  const showActions = () => onShowActions(caseRow);
  const entering = (caseRow.isPinned ? FadeInDown : FadeIn).duration(MOTION_DURATION_MS);
  // The key replays the animation when the row is pinned, unpinned or changes layout.
  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={`${layout}/${caseRow.isPinned}`} entering={entering}>
        <Item
          caseRow={caseRow}
          onPress={() => onOpen(caseRow.id)}
          onLongPress={showActions}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={showActions}
          {...itemProps}
        />
      </Animated.View>
    </LayoutAnimationConfig>
  );
};

// Compared by value: each read of the list returns new objects for the rows that changed position.
export default memo(CaseListItem, dequal);
