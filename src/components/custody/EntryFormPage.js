import { useNavigation } from "@react-navigation/native";

import HeaderBar from "../common/HeaderBar";
import RecordFormPage from "../form/RecordFormPage";
import ConnectionStrip from "../sync/ConnectionStrip";
import AuthorNote from "./AuthorNote";

/** The screen around a form that records one custody entry. See RecordFormPage for the props. */
const EntryFormPage = ({ title, children, ...formProps }) => {
  const navigation = useNavigation();
  return (
    <>
      <HeaderBar title={title} onClose={navigation.goBack} />
      <ConnectionStrip />
      <RecordFormPage {...formProps}>
        {children}
        <AuthorNote />
      </RecordFormPage>
    </>
  );
};

export default EntryFormPage;
