import { StyleSheet, View } from "react-native";

import { formatPersonName } from "../../../domain/personName";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import CountBadge from "../common/CountBadge";
import Icon from "../common/Icon";
import { ATTENTION_LABEL, formatCaseCaption, formatUnreadNotes } from "./caseLabels";
import CaseStatusPill from "./CaseStatusPill";
import { useIsNarrow } from "./useIsNarrow";

const MIN_WIDTH_WITH_SIDE_PILL = 280;

/** The avatar, name, unread badge, caption and status of a case. `fact` gets a line of its own. */
const CaseIdentity = ({ caseRow, detail, fact }) => {
  const hasAvatar = !useIsNarrow();
  const hasSidePill = !useIsNarrow(MIN_WIDTH_WITH_SIDE_PILL);
  const { status, syncState, unreadNoteCount } = caseRow;
  const name = formatPersonName(caseRow);
  const pill = <CaseStatusPill status={status} syncState={syncState} />;

  return (
    <View style={styles.identity}>
      {hasAvatar && <Avatar name={name} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="rowTitle" style={styles.lineText}>
            {name}
          </AppText>
          <CountBadge count={unreadNoteCount} label={formatUnreadNotes(unreadNoteCount)} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatCaseCaption(caseRow, detail)}
        </AppText>
        {Boolean(fact) && (
          <AppText variant="caption" weight="medium">
            {fact}
          </AppText>
        )}
        {syncState === "failed" && (
          <View style={styles.line}>
            <Icon name="cloud-alert-outline" size={16} color="error" />
            <AppText variant="caption" weight="semibold" color="error" style={styles.lineText}>
              {ATTENTION_LABEL}
            </AppText>
          </View>
        )}
        {!hasSidePill && <View style={styles.lowerPill}>{pill}</View>}
      </View>
      {hasSidePill && pill}
    </View>
  );
};

const styles = StyleSheet.create({
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  text: { flex: 1, marginRight: -spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  lineText: { flexShrink: 1 },
  lowerPill: { alignItems: "flex-start", marginTop: spacing.xs },
});

export default CaseIdentity;
