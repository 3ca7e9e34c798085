import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";

import {
  getBaseValues,
  getChangedEdits,
  getEditedValue,
  getRemainingEdits,
  parseEdits,
} from "../../domain/records/edits";
import { useDraftStorage } from "./useDraftStorage";
import { useFieldRegistry } from "./useFieldRegistry";
import { useBlockedEdits } from "./useQueuedChanges";

const NO_EDITS = {};
const NO_VALUES = {};
const SAVE_ERROR = "Your entries are still here. Try saving again.";

const isEmpty = (edits) => Object.keys(edits).length === 0;

const toFormErrors = ({ issues }) =>
  issues && { fields: Object.fromEntries(issues.map(({ field, message }) => [field, message])) };

/**
 * The state of a form that edits `values`, the stored values of `record`. Render the result with
 * `RecordFormPage` and `RecordFields`.
 *
 * `onSave({ changedFields, baseValues, values })` resolves once the change is durable, and rejects
 * otherwise; the error's `userMessage`, if any, is shown. `changedFields` may be empty.
 * `draftKey` must not change while the form is mounted. `path` is the edited document's; a field
 * of it that has a rejected or conflicting edit takes no new input until that edit is resolved,
 * unless the form corrects that mutation, `correctedId`.
 */
export const useRecordForm = ({
  record,
  values,
  path = values?.path,
  correctedId,
  draftKey,
  context,
  onSave,
}) => {
  const storedValues = values ?? NO_VALUES;
  const registry = useFieldRegistry();
  const findBlockedEdit = useBlockedEdits(record, path, correctedId);
  const [isDraftRestored, setIsDraftRestored] = useState(false);
  const [saveError, setSaveError] = useState(null);
  const [announcement, setAnnouncement] = useState(null);
  const isSavingRef = useRef(false);
  // The second tap of a double tap can arrive after the save, while the screen is closing.
  const isSavedRef = useRef(false);

  const parse = (edits) => parseEdits(record, edits, storedValues, context);

  const reportIssue = ({ field, message }) => {
    const description = `${record.getField(field, context).label}: ${message}`;
    if (!registry.hasField(field)) {
      setSaveError(description);
      return;
    }
    registry.revealField(field);
    setAnnouncement({ description });
  };

  // Each field announces its own error. This effect runs after theirs, so the first error is heard.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement.description);
  }, [announcement]);

  // The form's values are its edits; see domain/records/edits.js.
  const formApi = useForm({
    defaultValues: NO_EDITS,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => toFormErrors(parse(value)) },
    onSubmitInvalid: ({ value }) => reportIssue(parse(value).issues[0]),
    onSubmit: ({ value }) => saveEdits(value),
  });

  const getEdits = () => formApi.state.values;

  const draft = useDraftStorage(draftKey, (storedEdits) => {
    const edits = getChangedEdits(record, storedEdits, context);
    for (const [name, edit] of Object.entries(edits)) {
      formApi.setFieldValue(name, (typedEdit) => typedEdit ?? edit);
    }
    setIsDraftRestored(!isEmpty(edits));
  });

  const storeEdits = () => {
    const edits = getChangedEdits(record, getEdits(), context);
    return draft.storeDraft(isEmpty(edits) ? null : edits);
  };

  const replaceEdits = (edits) => {
    formApi.reset(edits, { keepDefaultValues: true });
    setIsDraftRestored(false);
    setSaveError(null);
    return storeEdits();
  };

  const saveEdits = async (edits) => {
    const change = parse(edits).data;
    await onSave(change);
    const remainingEdits = getRemainingEdits(getEdits(), edits, change.changedFields);
    isSavedRef.current = isEmpty(getChangedEdits(record, remainingEdits, context));
    await replaceEdits(remainingEdits);
  };

  const save = async () => {
    if (isSavingRef.current || isSavedRef.current) return;
    isSavingRef.current = true;
    setSaveError(null);
    try {
      await formApi.handleSubmit();
    } catch (error) {
      setSaveError(error.userMessage ?? SAVE_ERROR);
    } finally {
      isSavingRef.current = false;
    }
  };

  const setInput = (name, input) => {
    if (findBlockedEdit(name) && !getEdits()[name]) return;
    isSavedRef.current = false;
    formApi.setFieldValue(name, (edit) => ({
      input,
      baseValues: edit?.baseValues ?? getBaseValues(record, name, storedValues),
    }));
    storeEdits();
  };

  return {
    record,
    context,
    storedValues,
    formApi,
    registry,
    findBlockedEdit,
    isDraftLoaded: draft.isLoaded,
    isDraftRestored,
    hasDraftFailed: draft.hasFailed,
    saveError,
    save,
    discardEdits: () => replaceEdits(NO_EDITS),
    setInput,
    /** Sets a field from a value in its stored form, as if the user had entered it. */
    setValue: (name, value) => setInput(name, record.getField(name).toInput(value, context)),
    /** Returns what a save would store for the field, or null while its input is invalid. */
    getValue: (name) => getEditedValue(record.getField(name), getEdits(), storedValues, context),
  };
};
