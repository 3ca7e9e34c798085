import { useNavigation } from "@react-navigation/native";

import HeaderBar from "../common/HeaderBar";
import RecordFormPage from "../form/RecordFormPage";
import ConnectionStrip from "../sync/ConnectionStrip";
import AuthorNote from "./AuthorNote";

/** The screen around a form that records one custody entry. */
const EntryFormPage = ({ title, form, saveLabel, children }) => {
  const navigation = useNavigation();
  return (
    <>
      <HeaderBar title={title} onClose={navigation.goBack} />
      <ConnectionStrip />
      <RecordFormPage form={form} saveLabel={saveLabel}>
        {children}
        <AuthorNote />
      </RecordFormPage>
    </>
  );
};

export default EntryFormPage;
