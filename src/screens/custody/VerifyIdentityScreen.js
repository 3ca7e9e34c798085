import { isIdentityMatch } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import ActionButton from "../../components/common/ActionButton";
import FormPage from "../../components/common/FormPage";
import HeaderBar from "../../components/common/HeaderBar";
import IdentityResult from "../../components/custody/IdentityResult";
import ScanStep from "../../components/custody/ScanStep";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { useCase } from "../../hooks/useDocuments";
import { useIdentityCheck } from "../../hooks/useIdentityCheck";

const TITLE = "Verify identity";

const VerifyIdentityScreen = ({ navigation, route }) => {
  const caseSummary = useCase(route.params.caseId);
  const { result, checkCode, clearResult } = useIdentityCheck(caseSummary, isIdentityMatch);
  const closeScreen = () => navigation.goBack();

  if (!caseSummary) return null;
  if (!result) {
    return (
      <ScanStep
        title={TITLE}
        hint={`Scan the tag on ${formatPersonName(caseSummary)}`}
        onCode={checkCode}
        onClose={closeScreen}
      />
    );
  }
  return (
    <>
      <HeaderBar title={TITLE} onClose={closeScreen} />
      <ConnectionStrip />
      <FormPage
        footer={
          result.isMatch && result.isRecorded ? (
            <ActionButton label="Done" onPress={closeScreen} />
          ) : (
            <ActionButton icon="barcode-scan" label="Scan again" onPress={clearResult} />
          )
        }
      >
        <IdentityResult result={result} caseSummary={caseSummary} />
      </FormPage>
    </>
  );
};

export default VerifyIdentityScreen;
