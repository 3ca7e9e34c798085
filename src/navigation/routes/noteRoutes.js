import AppendToNoteScreen from "../../screens/notes/AppendToNoteScreen";
import EditNoteScreen from "../../screens/notes/EditNoteScreen";
import TagCoworkerScreen from "../../screens/notes/TagCoworkerScreen";
import EditServiceScreen from "../../screens/service/EditServiceScreen";

export const noteRoutes = {
  EditNote: () => EditNoteScreen,
  AppendToNote: () => AppendToNoteScreen,
  TagCoworker: () => TagCoworkerScreen,
  EditService: () => EditServiceScreen,
};
