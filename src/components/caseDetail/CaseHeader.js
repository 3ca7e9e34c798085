import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { formatLifeYears } from "../../../domain/age";
import { caseRecord } from "../../../domain/caseRecord";
import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useCaseSyncState } from "../../hooks/useQueuedChanges";
import { formatCaseCaption } from "../cases/caseLabels";
import { usePin } from "../cases/usePin";
import CaseStatusPill from "../cases/CaseStatusPill";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import HeaderBar from "../common/HeaderBar";
import IconAction from "../common/IconAction";
import SyncIndicator from "../sync/SyncIndicator";
import CaseMenu from "./CaseMenu";

// A longer name is set smaller, so that the last name is not cut off.
const MAX_LARGE_NAME_LENGTH = 28;

const describeCase = (caseSummary, organisation) =>
  formatCaseCaption(
    caseSummary,
    formatLifeYears(caseSummary.dob, caseSummary.dod),
    caseRecord.formatValue("caseType", caseSummary.caseType, { organisation }),
  );

const CaseShortcuts = ({ caseSummary }) => {
  const openCase = useOpenCase();
  const { isPinned, togglePin } = usePin(caseSummary.id);
  return (
    <>
      <ActionButton
        variant="header"
        isCompact
        icon="account-heart-outline"
        label="Family"
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        onPress={() => openCase(caseSummary.id, "family")}
        style={styles.familyButton}
      />
      <SyncIndicator />
      <IconAction
        variant="header"
        icon={isPinned ? "pin" : "pin-outline"}
        label={isPinned ? "Unpin case" : "Pin case"}
        onPress={togglePin}
      />
    </>
  );
};

const CaseHeader = ({ caseSummary }) => {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const syncState = useCaseSyncState(caseSummary);
  const name = formatPersonName(caseSummary);

  // The menu stays mounted, because the keyboard may belong to the search field of its sheet.
  const actions = (
    <>
      {!isKeyboardVisible && <CaseShortcuts caseSummary={caseSummary} />}
      <CaseMenu caseSummary={caseSummary} />
    </>
  );

  // One line while the keyboard is up, so that a note or a reply has room on a small phone.
  if (isKeyboardVisible) {
    return <HeaderBar title={name} onBack={navigation.goBack} actions={actions} />;
  }

  return (
    <HeaderBar onBack={navigation.goBack} actions={actions}>
      <AppText
        role="heading"
        variant={name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "title"}
        color="onHeader"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {name}
      </AppText>
      <View style={styles.details}>
        <CaseStatusPill
          status={caseSummary.status}
          syncState={syncState}
          maxFontScale={MAX_COMPACT_FONT_SCALE}
        />
        <AppText
          variant="caption"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.description}
        >
          {describeCase(caseSummary, organisation)}
        </AppText>
      </View>
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  details: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  description: { flex: 1 },
  familyButton: { flexShrink: 1, paddingHorizontal: spacing.sm },
});

export default CaseHeader;
