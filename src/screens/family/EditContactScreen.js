import { getContactPath } from "../../../domain/family/contact";
import EmptyState from "../../components/common/EmptyState";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import ContactForm from "../../components/family/ContactForm";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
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
      />
    </ScrollPage>
  );
};

/** Without `contactId` it adds a contact. */
const EditContactScreen = ({ navigation, route }) => {
  const { caseId, contactId } = route.params;
  const close = () => navigation.goBack();
  return (
    <>
      <HeaderBar title={contactId ? "Edit contact" : "New contact"} onClose={close} />
      <ConnectionStrip />
      {contactId ? (
        <StoredContact caseId={caseId} contactId={contactId} onClose={close} />
      ) : (
        <ContactForm caseId={caseId} onClose={close} />
      )}
    </>
  );
};

export default EditContactScreen;
