import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { describeTag, formatTagCode } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import { useOpenCase } from "../../hooks/useOpenCase";
import AppText from "../common/AppText";
import BottomSheet from "../common/BottomSheet";
import ButtonRow from "../common/ButtonRow";
import IconAction from "../common/IconAction";
import Pill from "../common/Pill";
import CheckInPanel from "./CheckInPanel";
import TagSummary from "./TagSummary";

const TagHeader = ({ tag, onClose }) => (
  <View style={styles.header}>
    <View style={styles.identity}>
      <Pill
        icon="tag-outline"
        tone="primary"
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        label={tag.kind === "item" ? "Item" : describeTag(tag)}
      />
      <AppText
        weight="medium"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.code}
      >
        {formatTagCode(tag.code)}
      </AppText>
    </View>
    <IconAction icon="close" label="Close" onPress={() => onClose()} style={styles.close} />
  </View>
);

const KnownTagSheet = ({ tag, caseSummary, isInCase, onClose }) => {
  const navigation = useNavigation();
  const openCase = useOpenCase();
  const { caseId, code } = tag;

  const openRoute = (name, params) => {
    onClose();
    navigation.navigate(name, { caseId, ...params });
  };

  const openRelease = () => openRoute("ReleaseTag", { code });

  const openTracking = () => {
    onClose();
    openCase(caseId, "tracking");
  };

  return (
    <BottomSheet
      isOpen
      hasBackdrop={isInCase}
      label={`${describeTag(tag)}, ${formatPersonName(caseSummary)}`}
      onClose={onClose}
      header={<TagHeader tag={tag} onClose={onClose} />}
      footer={
        tag.status !== "cremated" && (
          <CheckInPanel
            tag={tag}
            caseSummary={caseSummary}
            onCheckedIn={onClose}
            onOpenChecklist={(location) => openRoute("SendToCremation", { location })}
          />
        )
      }
    >
      <TagSummary tag={tag} caseSummary={caseSummary} />
      <ButtonRow
        isCompact
        actions={[
          !isInCase && {
            label: "Open case",
            icon: "folder-account-outline",
            onPress: openTracking,
          },
          tag.isInCare && { label: "Release", icon: "handshake-outline", onPress: openRelease },
        ]}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  identity: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  code: { flexShrink: 1 },
  close: { marginRight: -spacing.md },
});

export default KnownTagSheet;
