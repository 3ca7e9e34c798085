import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../domain/custody/inCare";
import { describeTag, formatTagCode } from "../../../domain/custody/tags";
import { joinDetails } from "../../../domain/joinDetails";
import { formatPersonName } from "../../../domain/personName";
import { spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import GroupedRow from "../common/GroupedRow";
import Pill from "../common/Pill";

const PersonInCareRow = ({ person, now, isStacked, ...rowProps }) => {
  const { tag, caseSummary, hasNamesake } = person;
  const duration = (
    <AppText variant="label" weight="regular" color="textSecondary">
      {formatDuration(now - tag.locationSinceAt)}
    </AppText>
  );

  return (
    <GroupedRow style={styles.row} {...rowProps}>
      <View style={styles.text}>
        <AppText variant="rowTitle">{formatPersonName(caseSummary)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            tag.isCrematedRemains && describeTag(tag),
            caseSummary.caseNumber,
            formatTagCode(tag.code),
          ])}
        </AppText>
        {isStacked && duration}
        {hasNamesake && (
          <Pill tone="warning" icon="alert-outline" label="Same last name" style={styles.pill} />
        )}
      </View>
      {!isStacked && duration}
    </GroupedRow>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  text: { flex: 1, gap: 1 },
  pill: { alignSelf: "flex-start", marginTop: spacing.xs },
});

export default PersonInCareRow;
