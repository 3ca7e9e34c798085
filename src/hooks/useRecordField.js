import { useField, useSelector } from "@tanstack/react-form";
import { useEffect, useRef } from "react";

import { isChange } from "../../domain/records/edits";
import { parseFieldValue } from "../../domain/records/fieldSchema";

const describeField = (form, field) => {
  if (!field.describe) return null;
  const values = Object.fromEntries(
    form.record.fields.map(({ name }) => [name, form.getValue(name)]),
  );
  return field.describe(values, form.context);
};

/** Subscribes to one field of a record form, and returns the props of its input. */
export const useRecordField = (form, field) => {
  const { formApi, registry, storedValues, context } = form;
  const { name } = field;
  const viewRef = useRef(null);
  const inputRef = useRef(null);
  const { state } = useField({ form: formApi, name });
  const description = useSelector(formApi.store, () => describeField(form, field));

  useEffect(() => registry.registerField(name, { viewRef, inputRef }), [registry, name]);

  // Leaving a field shows its input as it will be saved: "3/12/1941" becomes "March 12, 1941".
  const handleBlur = () => {
    const edit = formApi.getFieldValue(name);
    if (!edit) return;
    if (!isChange(field, edit, context)) {
      formApi.setFieldValue(name, undefined);
      return;
    }
    const result = parseFieldValue(field, edit.input, context, storedValues[name]);
    if (result.success) form.setValue(name, result.data);
  };

  return {
    viewRef,
    inputRef,
    label: field.label,
    value: state.value ? state.value.input : field.toInput(storedValues[name], context),
    isEdited: Boolean(state.value),
    hint: description ?? field.hint,
    error: state.meta.errors[0],
    onChange: (input) => form.setInput(name, input),
    onBlur: handleBlur,
  };
};
