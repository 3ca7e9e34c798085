import { DEATH_FIELD_NAMES } from "../../../domain/newCaseForm";
import FirstCallSection from "../../components/cases/newCase/FirstCallSection";
import SameNameSheet from "../../components/cases/newCase/SameNameSheet";
import AlertBanner from "../../components/common/AlertBanner";
import HeaderBar from "../../components/common/HeaderBar";
import RadioChips from "../../components/common/RadioChips";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { useNewCaseForm } from "../../hooks/useNewCaseForm";

const PRE_NEED_FIELD_NAMES = ["caseType", "firstName", "lastName"];
const AT_NEED_FIELD_NAMES = [...PRE_NEED_FIELD_NAMES, ...DEATH_FIELD_NAMES];

const RENDER_INPUTS = {
  caseType: ({ form, field, ...inputProps }) => (
    <RadioChips options={field.getOptions(form.context)} {...inputProps} />
  ),
};

const NewCaseScreen = ({ navigation }) => {
  // If the form was closed during the save, `replace` would remove the case list instead.
  const openCreatedCase = (caseId) => {
    if (navigation.isFocused()) navigation.replace("Case", { caseId });
  };
  const { form, isPreNeed, sameNameCases, saveAnyway, dismissSameNameCases } =
    useNewCaseForm(openCreatedCase);

  return (
    <>
      <HeaderBar title="New case" onClose={navigation.goBack} />
      <ConnectionStrip />
      <RecordFormPage form={form} saveLabel="Create case">
        <RecordFields
          form={form}
          fieldNames={isPreNeed ? PRE_NEED_FIELD_NAMES : AT_NEED_FIELD_NAMES}
          hasTitles={false}
          renderInputs={RENDER_INPUTS}
        />
        {isPreNeed ? (
          <AlertBanner
            tone="primary"
            title="For a living person"
            message="When the time comes, change this case’s type. Nothing is entered again."
          />
        ) : (
          <FirstCallSection form={form} />
        )}
      </RecordFormPage>
      <SameNameSheet
        caseRows={sameNameCases}
        onSaveAnyway={saveAnyway}
        onClose={dismissSameNameCases}
      />
    </>
  );
};

export default NewCaseScreen;
