import { describeMismatch } from "../../../domain/custody/caseText";
import { describeTag, formatTagCode } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import AlertBanner from "../common/AlertBanner";
import AppText from "../common/AppText";
import Card from "../common/Card";
import PersonHeading from "./PersonHeading";
import Verdict from "./Verdict";

const MATCH = { tone: "success", icon: "check-circle", title: "Match" };
const MISMATCH = { tone: "error", icon: "close-octagon", title: "Not a match" };

/** `result` is from `useIdentityCheck`. */
const IdentityResult = ({ result, caseSummary }) => {
  const user = useCurrentUser();
  const explanation = result.isMatch
    ? `Tag ${formatTagCode(result.code)} belongs to ${formatPersonName(caseSummary)}.`
    : `Stop and check. ${describeMismatch(result)}`;

  return (
    <>
      <Verdict {...(result.isMatch ? MATCH : MISMATCH)} explanation={explanation} />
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

export default IdentityResult;
