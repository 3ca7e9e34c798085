import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { caseRecord } from "../../../domain/caseRecord";
import { isCaseClosed, listNextStatuses } from "../../../domain/caseStatus";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useBlockedChanges, useBlockedEdits } from "../../hooks/useQueuedChanges";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useSaveAction } from "../../hooks/useSaveAction";
import { updateCaseField } from "../../services/cases";
import ActionSheet from "../common/ActionSheet";
import IconAction from "../common/IconAction";
import OptionSheet from "../common/OptionSheet";
import ChangeSheet from "../sync/ChangeSheet";
import CloseCaseSheet from "./CloseCaseSheet";

const STATUS_ACTIONS = {
  active: { icon: "check-circle-outline", label: "Mark as active" },
  pending: { icon: "clock-outline", label: "Mark as pending" },
  closed: { icon: "lock-outline", label: "Close case" },
};

const CHOICE_LABELS = { caseType: "Change case type", directorId: "Change director" };

const CaseMenu = ({ caseSummary }) => {
  const navigation = useNavigation();
  const context = useRecordContext();
  const { role } = useCurrentUser();
  const runSave = useSaveAction();
  // "menu", "close", a key of CHOICE_LABELS, or null.
  const [openSheet, setOpenSheet] = useState(null);
  const [blockedId, setBlockedId] = useState(null);
  const blockedEntries = useBlockedChanges();
  const findBlockedEdit = useBlockedEdits(caseRecord, caseSummary.path);
  const closeSheet = () => setOpenSheet(null);
  const openRoute = (name) => navigation.navigate(name, { caseId: caseSummary.id });

  const saveField = (field, value) => {
    closeSheet();
    if (value === caseSummary[field]) return;
    runSave((session) => updateCaseField(session, caseSummary, field, value));
  };

  // A rejected or conflicting edit to the field is resolved before another begins.
  const startEdit = (field, edit) => {
    const entry = findBlockedEdit(field);
    if (entry) setBlockedId(entry.mutation.id);
    else edit();
  };

  const changeStatus = (status) =>
    status === "closed" ? setOpenSheet("close") : saveField("status", status);

  const editActions = [
    { icon: "at", label: "Tag a coworker", onPress: () => openRoute("TagCoworker") },
    ...Object.entries(CHOICE_LABELS).map(([name, label]) => ({
      icon: caseRecord.getField(name).icon,
      label,
      description: caseRecord.formatValue(name, caseSummary[name], context) ?? "Not assigned",
      onPress: () => startEdit(name, () => setOpenSheet(name)),
    })),
  ];
  const statusActions = listNextStatuses(caseSummary.status, role).map((status) => ({
    ...STATUS_ACTIONS[status],
    onPress: () => startEdit("status", () => changeStatus(status)),
  }));
  const actions = [
    ...(isCaseClosed(caseSummary) ? [] : editActions),
    { icon: "history", label: "History", onPress: () => openRoute("History") },
    ...statusActions,
  ];

  return (
    <>
      <IconAction
        variant="header"
        icon="dots-vertical"
        label="Case actions"
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title="Case actions"
        actions={actions}
      />
      {openSheet in CHOICE_LABELS && (
        <OptionSheet
          isOpen
          onClose={closeSheet}
          title={caseRecord.getField(openSheet).label}
          options={caseRecord.getField(openSheet).getOptions(context)}
          value={caseSummary[openSheet]}
          onChange={(value) => saveField(openSheet, value)}
        />
      )}
      {openSheet === "close" && (
        <CloseCaseSheet
          caseSummary={caseSummary}
          onClose={closeSheet}
          onConfirm={() => saveField("status", "closed")}
        />
      )}
      <ChangeSheet
        entries={blockedEntries}
        mutationId={blockedId}
        onClose={() => setBlockedId(null)}
      />
    </>
  );
};

export default CaseMenu;
