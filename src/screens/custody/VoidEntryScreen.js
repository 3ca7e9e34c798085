import { voidRecord } from "../../../domain/custody/records";
import { formatTagCode } from "../../../domain/custody/tags";
import { buildTimeline } from "../../../domain/custody/timeline";
import { joinDetails } from "../../../domain/joinDetails";
import { getMemberName } from "../../../domain/memberName";
import AlertBanner from "../../components/common/AlertBanner";
import DetailRow from "../../components/common/DetailRow";
import CaseCaption from "../../components/custody/CaseCaption";
import EntryFormPage from "../../components/custody/EntryFormPage";
import useEntryForm from "../../components/custody/useEntryForm";
import RecordFields from "../../components/form/RecordFields";
import { useCase, useCaseDocuments } from "../../hooks/useDocuments";
import { useMembers } from "../../hooks/useMembers";
import { useTimeFormatter } from "../../hooks/useTimeFormatter";
import { voidScanEvent } from "../../services/scanEvents";

const describeEffect = ({ type, code }) =>
  type === "assignment"
    ? `This frees tag ${formatTagCode(code)} and voids its scans. They stay in the record, with your reason.`
    : "The entry stays in the record, marked as voided with your reason.";

const VoidEntryScreen = ({ route }) => {
  const { caseId, eventId } = route.params;
  const members = useMembers();
  const formatTime = useTimeFormatter();
  const caseSummary = useCase(caseId);
  const events = useCaseDocuments(caseId, "scanEvents") ?? [];
  const entry = buildTimeline(events).find(({ event }) => event.id === eventId);
  const form = useEntryForm({
    record: voidRecord,
    caseSummary,
    values: { code: entry?.event.code, voidedEventId: eventId },
    draftKey: `voidEntry/${eventId}`,
    saveEntry: voidScanEvent,
    getConfirmation: () => "Entry voided",
  });

  if (!caseSummary || !entry) return null;
  const { event, icon, title } = entry;
  return (
    <EntryFormPage title="Void entry" form={form} saveLabel="Void entry" focusField="reason">
      <CaseCaption caseSummary={caseSummary}>
        <DetailRow
          icon={icon}
          label={joinDetails([getMemberName(members, event.userId), formatTime(event.at)])}
          value={title}
        />
      </CaseCaption>
      <RecordFields form={form} hasTitles={false} fieldNames={["reason"]} />
      <AlertBanner tone="neutral" message={describeEffect(event)} />
    </EntryFormPage>
  );
};

export default VoidEntryScreen;
