import TodayCaseList from "../../components/cases/TodayCaseList";
import { useMemberNames } from "../../hooks/useMembers";
import { useCasesAwaitingReply } from "../../hooks/useToday";

const EMPTY_STATE = {
  icon: "message-text-outline",
  title: "No family is waiting",
  message: "A case appears here when its family writes, until someone replies.",
};

const FamiliesWaitingScreen = () => {
  const memberNames = useMemberNames();
  return (
    <TodayCaseList
      title="Families awaiting a reply"
      caseRows={useCasesAwaitingReply()}
      tab="family"
      getDetail={({ directorId }) => memberNames[directorId]}
      emptyState={EMPTY_STATE}
    />
  );
};

export default FamiliesWaitingScreen;
