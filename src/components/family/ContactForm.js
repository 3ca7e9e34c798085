import { contactRecord } from "../../../domain/family/contact";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import { useSession } from "../../hooks/useSession";
import { addContact, removeContact, updateContact } from "../../services/family";
import DeleteButton from "../deletion/DeleteButton";
import RecordFields from "../form/RecordFields";
import RecordFormPage from "../form/RecordFormPage";

const RemoveContactButton = ({ contact, onRemoved }) => (
  <DeleteButton
    icon="account-remove-outline"
    label="Remove contact"
    confirmation={{
      title: "Remove this contact?",
      message: `${contact.name} will be removed from this case for everyone. Messages are kept.`,
      confirmLabel: "Remove",
    }}
    onDelete={(session) => removeContact(session, contact)}
    onDeleted={onRemoved}
  />
);

/** Without `contact` it adds one. */
const ContactForm = ({ caseId, contact, onClose }) => {
  const session = useSession();
  const orgId = useOrganisation().id;
  const form = useRecordForm({
    record: contactRecord,
    values: contact ?? contactRecord.blankValues,
    draftKey: contact?.path ?? `newContact/${caseId}`,
    context: useRecordContext(),
    onSave: async (edit) => {
      if (!contact) await addContact(session, { orgId, caseId }, edit.values);
      else if (Object.keys(edit.changedFields).length > 0) {
        await updateContact(session, contact, edit);
      }
      onClose();
    },
  });

  return (
    <RecordFormPage form={form} focusField={contact ? undefined : "name"}>
      <RecordFields form={form} />
      {contact && <RemoveContactButton contact={contact} onRemoved={onClose} />}
    </RecordFormPage>
  );
};

export default ContactForm;
