import { StyleSheet, View } from "react-native";

import { formatCaseReference, joinDetails } from "../../../domain/custody/caseText";
import {
  describeTag,
  describeWhereabouts,
  formatTagCode,
  getTagIcon,
  isOnBody,
} from "../../../domain/custody/tags";
import { getMemberName } from "../../../domain/memberName";
import { spacing } from "../../constants/theme";
import { useMembers } from "../../hooks/useMembers";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import AppText from "../common/AppText";
import DetailRow from "../common/DetailRow";
import Pill from "../common/Pill";
import CareAlertBanners from "./CareAlertBanners";
import PersonHeading from "./PersonHeading";

/** Whose tag it is, what to be careful of, and where it was last seen. */
const TagSummary = ({ tag, caseSummary }) => {
  const members = useMembers();
  const formatTime = useTimeFormatter();
  const isItem = tag.kind === "item";
  const lastScan =
    tag.lastScanAt && `${getMemberName(members, tag.lastScanBy)}, ${formatTime(tag.lastScanAt)}`;

  return (
    <>
      <View style={styles.reference}>
        <Pill icon="tag-outline" tone="primary" label={isItem ? "Item" : describeTag(tag)} />
        <AppText variant="rowTitle" weight="medium" color="textSecondary" style={styles.codes}>
          {joinDetails([formatTagCode(tag.code), formatCaseReference(caseSummary)])}
        </AppText>
      </View>
      <PersonHeading caseSummary={caseSummary} />
      {isOnBody(tag) ? (
        <CareAlertBanners caseSummary={caseSummary} />
      ) : (
        <DetailRow
          icon={getTagIcon(tag)}
          label={isItem ? "Description" : `Disc ${tag.discNumber}`}
          value={isItem ? tag.label : tag.container}
          style={styles.row}
        />
      )}
      <DetailRow
        icon="map-marker-outline"
        label={joinDetails([tag.isInCare ? "Last location" : "No longer in our care", lastScan])}
        value={describeWhereabouts(tag)}
        style={styles.row}
      />
    </>
  );
};

const styles = StyleSheet.create({
  reference: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  codes: { flexShrink: 1 },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});

export default TagSummary;
