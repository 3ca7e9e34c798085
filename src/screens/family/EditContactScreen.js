import { getContactPath } from "../../../domain/family/contact";
import CaseFormFrame from "../../components/caseDetail/CaseFormFrame";
import EmptyState from "../../components/common/EmptyState";
import ScrollPage from "../../components/common/ScrollPage";
import ContactForm from "../../components/family/ContactForm";
import { useCloseScreen } from "../../components/form/useCloseScreen";
import { useDocument } from "../../hooks/useDocuments";

const StoredContact = ({ caseId, contactId, onClose }) => {
  const contact = useDocument(getContactPath(caseId, contactId));
  if (contact === undefined) return null;
  return contact && !contact.isDeleted ? (
    <ContactForm caseId={caseId} contact={contact} onClose={onClose} />
  ) : (
    <ScrollPage>
      <EmptyState
        tone="neutral"
        icon="account-remove-outline"
        title="This contact has been removed"
        action={{ label: "Go back", onPress: onClose }}
      />
    </ScrollPage>
  );
};

/** Without `contactId` it adds a contact. */
const EditContactScreen = ({ route }) => {
  const { caseId, contactId } = route.params;
  const closeScreen = useCloseScreen();
  return (
    <CaseFormFrame caseId={caseId} title={contactId ? "Edit contact" : "New contact"}>
      {contactId ? (
        <StoredContact caseId={caseId} contactId={contactId} onClose={closeScreen} />
      ) : (
        <ContactForm caseId={caseId} onClose={closeScreen} />
      )}
    </CaseFormFrame>
  );
};

export default EditContactScreen;
