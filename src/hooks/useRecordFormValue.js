import { useSelector } from "@tanstack/react-form";
import { dequal } from "dequal";

/** Returns `form.getValue(name)`, and re-renders the caller only when that value changes. */
export const useRecordFormValue = (form, name) =>
  useSelector(form.formApi.store, () => form.getValue(name), { compare: dequal });
