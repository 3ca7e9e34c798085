import { useNavigation } from "@react-navigation/native";

import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useCase } from "../../hooks/useDocuments";
import AppText from "../common/AppText";
import HeaderBar from "../common/HeaderBar";
import ConnectionStrip from "../sync/ConnectionStrip";

/** The header of a screen that opens over a case. It keeps the person's name in view. */
const CaseScreenHeader = ({ caseId, title }) => {
  const navigation = useNavigation();
  const caseSummary = useCase(caseId);
  return (
    <>
      <HeaderBar title={title} onBack={navigation.goBack}>
        <AppText
          color="onHeaderSecondary"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {caseSummary && formatPersonName(caseSummary)}
        </AppText>
      </HeaderBar>
      <ConnectionStrip />
    </>
  );
};

export default CaseScreenHeader;
