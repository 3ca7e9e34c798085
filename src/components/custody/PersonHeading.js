import { StyleSheet, View } from "react-native";

import { formatCaseReference, formatLifeDates } from "../../../domain/custody/caseText";
import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import AppText from "../common/AppText";

/** The name, dates and case number, large enough to compare with a tag at arm's length. */
const PersonHeading = ({ caseSummary, isCentered }) => {
  const lifeDates = formatLifeDates(caseSummary);
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant="title"
        isCentered={isCentered}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {formatPersonName(caseSummary)}
      </AppText>
      {Boolean(lifeDates) && (
        <AppText variant="rowTitle" weight="regular" color="textSecondary" isCentered={isCentered}>
          {lifeDates}
        </AppText>
      )}
      <AppText variant="rowTitle" isCentered={isCentered}>
        {formatCaseReference(caseSummary)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 2 },
  name: { fontSize: 28, lineHeight: 34 },
});

export default PersonHeading;
