import { useSelector } from "@tanstack/react-form";

import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";

/** A record form's Save, with the reason for a failed save above it. */
const SaveButton = ({ form, label = "Save" }) => {
  const isSubmitting = useSelector(form.formApi.store, (state) => state.isSubmitting);
  return (
    <>
      {Boolean(form.saveError) && (
        <AlertBanner isAnnounced title="Not saved" message={form.saveError} />
      )}
      <ActionButton label={label} isLoading={isSubmitting} onPress={form.save} />
    </>
  );
};

export default SaveButton;
