import { StyleSheet } from "react-native";

import { describeWhereabouts, getTagIcon, isOnBody } from "../../../domain/custody/tags";
import { joinDetails } from "../../../domain/joinDetails";
import { getMemberName } from "../../../domain/memberName";
import { useMembers } from "../../hooks/useMembers";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import DetailRow from "../common/DetailRow";
import CareAlertBanners from "../overview/CareAlertBanners";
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
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});

export default TagSummary;
