import { useState } from "react";
import { Keyboard } from "react-native";

import {
  DEATH_FIELD_NAMES,
  INTAKE_FIELD_NAMES,
  isPreNeedType,
  newCaseFormRecord,
} from "../../domain/newCaseForm";
import { createCase, listCasesWithSameName } from "../services/newCase";
import { useOrganisation } from "./useOrganisation";
import { useRecordContext } from "./useRecordContext";
import { useRecordForm } from "./useRecordForm";
import { useRecordFormValue } from "./useRecordFormValue";
import { useSession } from "./useSession";

const FIELDS_HIDDEN_FOR_PRE_NEED = [...DEATH_FIELD_NAMES, ...INTAKE_FIELD_NAMES];

/**
 * `form.save` first looks for cases with the same name. If there are any it sets `sameNameCases`
 * and waits for `saveAnyway` or `dismissSameNameCases`.
 */
export const useNewCaseForm = (onCreated) => {
  const session = useSession();
  const organisation = useOrganisation();
  const [sameNameCases, setSameNameCases] = useState([]);
  const form = useRecordForm({
    record: newCaseFormRecord,
    draftKey: "newCase",
    context: useRecordContext(),
    onSave: async ({ changedFields }) =>
      onCreated(await createCase(session, organisation.id, changedFields)),
  });
  const isPreNeed = isPreNeedType(organisation, useRecordFormValue(form, "caseType"));

  const saveCase = () => {
    setSameNameCases([]);
    // Cleared only now, so that tapping a pre-need type by mistake loses nothing.
    if (isPreNeed) FIELDS_HIDDEN_FOR_PRE_NEED.forEach((name) => form.setValue(name, null));
    return form.save();
  };

  const saveUnlessNameExists = async () => {
    const name = { firstName: form.getValue("firstName"), lastName: form.getValue("lastName") };
    const cases = await listCasesWithSameName(session, organisation.id, name);
    if (cases.length > 0) {
      Keyboard.dismiss();
      setSameNameCases(cases);
    } else {
      await saveCase();
    }
  };

  return {
    form: { ...form, save: saveUnlessNameExists },
    isPreNeed,
    sameNameCases,
    saveAnyway: saveCase,
    dismissSameNameCases: () => setSameNameCases([]),
  };
};
