import CaseDetailLoader from "../../components/caseDetail/CaseDetailLoader";
import EmptyState from "../../components/common/EmptyState";
import FloatingAction from "../../components/common/FloatingAction";
import ScrollPage from "../../components/common/ScrollPage";
import ContactCard from "../../components/family/ContactCard";
import CaseScreenHeader from "../../components/overview/CaseScreenHeader";
import { useContacts } from "../../hooks/useContacts";
import { useIsCaseEditable } from "../../hooks/useIsCaseEditable";

const FamilyContactsScreen = ({ navigation, route }) => {
  const { caseId } = route.params;
  const contacts = useContacts(caseId);
  const isEditable = useIsCaseEditable(caseId);
  const openForm = (contactId) => navigation.navigate("EditContact", { caseId, contactId });

  return (
    <>
      <CaseScreenHeader caseId={caseId} title="Family contacts" />
      <CaseDetailLoader caseId={caseId} collection="family">
        <ScrollPage hasFloatingAction={isEditable}>
          {contacts?.length === 0 && (
            <EmptyState
              icon="account-heart-outline"
              title="No family contacts"
              message={isEditable && "Add the next of kin, so that the whole team can reach them."}
            />
          )}
          {contacts?.map((contact) => (
            <ContactCard
              key={contact.id}
              contact={contact}
              onEdit={isEditable && (() => openForm(contact.id))}
            />
          ))}
        </ScrollPage>
      </CaseDetailLoader>
      {isEditable && (
        <FloatingAction
          icon="plus"
          label="Add contact"
          isAboveTabBar={false}
          onPress={() => openForm()}
        />
      )}
    </>
  );
};

export default FamilyContactsScreen;
