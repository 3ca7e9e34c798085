import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { describeMismatch } from "../../../domain/custody/caseText";
import { describeTag, formatTagCode } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE, radius, spacing, tones } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import AlertBanner from "../common/AlertBanner";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import useAnnouncement from "../common/useAnnouncement";
import PersonHeading from "./PersonHeading";

const MATCH = { tone: "success", icon: "check-circle", title: "Match" };
const MISMATCH = { tone: "error", icon: "close-octagon", title: "Not a match" };

/** `result` is from `useIdentityCheck`. */
const IdentityResult = ({ result, caseSummary }) => {
  const { colors } = useTheme();
  const user = useCurrentUser();
  const { tone, icon, title } = result.isMatch ? MATCH : MISMATCH;
  const { foreground, container } = tones[tone];
  const explanation = result.isMatch
    ? `Tag ${formatTagCode(result.code)} belongs to ${formatPersonName(caseSummary)}.`
    : `Stop and check. ${describeMismatch(result)}`;
  useAnnouncement(`${title}. ${explanation}`);

  return (
    <>
      <View role="alert" style={[styles.verdict, { backgroundColor: colors[container] }]}>
        <Icon name={icon} size={88} color={foreground} />
        <AppText
          role="heading"
          variant="display"
          color={foreground}
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="rowTitle" weight="medium" color={foreground} isCentered>
          {explanation}
        </AppText>
      </View>
      <Card>
        <AppText variant="label" color="textSecondary" isCentered>
          {result.isMatch ? describeTag(result.tag) : "You were checking for"}
        </AppText>
        <PersonHeading isCentered caseSummary={caseSummary} />
      </Card>
      {result.isRecorded ? (
        <AppText variant="caption" color="textSecondary" isCentered>
          Recorded in the chain of custody as {user.displayName}
        </AppText>
      ) : (
        <AlertBanner title="This check was not recorded" message="Scan the tag again." />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  verdict: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
  },
});

export default IdentityResult;
