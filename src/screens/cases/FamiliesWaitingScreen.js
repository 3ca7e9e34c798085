import TodayCaseList from "../../components/cases/TodayCaseList";
import { useCasesAwaitingReply } from "../../hooks/useToday";

const EMPTY_STATE = {
  icon: "message-text-outline",
  title: "No family is waiting",
  message: "A case appears here when its family writes, until someone replies.",
};

const FamiliesWaitingScreen = () => (
  <TodayCaseList
    title="Families awaiting a reply"
    caseRows={useCasesAwaitingReply()}
    tab="family"
    emptyState={EMPTY_STATE}
  />
);

export default FamiliesWaitingScreen;
