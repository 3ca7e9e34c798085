import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Pill from "../common/Pill";

const ACCEPTED_PILL = { label: "Has the tag", icon: "tag-outline", tone: "neutral" };
const REFUSED_PILL = { label: "Needs a new tag", icon: "tag-off-outline", tone: "error" };

/** One side of a tag conflict. */
const TagClaim = ({ isAccepted = false, name, subject, author }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.claim, { borderColor: isAccepted ? colors.divider : colors.error }]}>
      <View style={styles.heading}>
        <AppText variant="heading" style={styles.name}>
          {name}
        </AppText>
        <Pill {...(isAccepted ? ACCEPTED_PILL : REFUSED_PILL)} />
      </View>
      <AppText>{subject}</AppText>
      <AppText variant="caption" color="textSecondary">
        {author}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  claim: { gap: 2, padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});

export default TagClaim;
