import { DEATH_FIELD_NAMES } from "../../../domain/newCaseForm";
import CaseTypeChips from "../../components/cases/newCase/CaseTypeChips";
import FirstCallSection from "../../components/cases/newCase/FirstCallSection";
import SameNameSheet from "../../components/cases/newCase/SameNameSheet";
import AlertBanner from "../../components/common/AlertBanner";
import HeaderBar from "../../components/common/HeaderBar";
import RecordFields from "../../components/form/RecordFields";
import RecordFormPage from "../../components/form/RecordFormPage";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { useNewCaseForm } from "../../hooks/useNewCaseForm";

const PRE_NEED_FIELD_NAMES = ["caseType", "firstName", "lastName"];
const AT_NEED_FIELD_NAMES = [...PRE_NEED_FIELD_NAMES, ...DEATH_FIELD_NAMES];

const RENDER_INPUTS = { caseType: (inputProps) => <CaseTypeChips {...inputProps} /> };

const NewCaseScreen = ({ navigation }) => {
  const { form, isPreNeed, sameNameCases, saveAnyway, dismissSameNameCases } = useNewCaseForm(
    (caseId) => navigation.replace("Case", { caseId }),
  );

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
