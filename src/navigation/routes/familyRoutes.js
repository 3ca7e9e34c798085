import EditContactScreen from "../../screens/family/EditContactScreen";
import FamilyContactsScreen from "../../screens/family/FamilyContactsScreen";

export const familyRoutes = {
  FamilyContacts: () => FamilyContactsScreen,
  EditContact: () => EditContactScreen,
};
