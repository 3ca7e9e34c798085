import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MAX_COMPACT_FONT_SCALE, radius, spacing } from "../../constants/theme";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import IconAction from "../common/IconAction";
import Touchable from "../common/Touchable";
import useAnnouncement from "../common/useAnnouncement";
import { describeCoworker } from "./describeCoworker";

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

const MemberOption = ({ member, description, onPress }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`Mention ${member.displayName}, ${description}`}
      onPress={onPress}
      style={[styles.option, { borderColor: colors.divider }]}
    >
      <Avatar name={member.displayName} size={32} />
      <View style={styles.text}>
        <AppText variant="label" weight="semibold" {...LINE_PROPS}>
          {member.displayName}
        </AppText>
        <AppText variant="chip" weight="regular" color="textSecondary" {...LINE_PROPS}>
          {description}
        </AppText>
      </View>
    </Touchable>
  );
};

/** One row, because a small phone has no more room between the header and the keyboard. */
const StaffPicker = ({ members, onPick, onClose }) => {
  useAnnouncement(`Coworkers to mention: ${members.length}`);
  return (
    <View style={styles.picker}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {members.map((member) => (
          <MemberOption
            key={member.id}
            member={member}
            description={describeCoworker(member, members)}
            onPress={() => onPick(member)}
          />
        ))}
      </ScrollView>
      <IconAction
        icon="close"
        iconSize={20}
        label="Close the staff picker"
        onPress={() => onClose()}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  options: { gap: spacing.sm },
  option: {
    minHeight: 52,
    maxWidth: 188,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flexShrink: 1 },
});

export default StaffPicker;
