import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MAX_COMPACT_FONT_SCALE, radius, spacing, tones } from "../../constants/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import useAnnouncement from "../common/useAnnouncement";

/** An outcome that must not be missed. It fills the page's free height, and is announced. */
const Verdict = ({ tone, icon, title, explanation }) => {
  const { colors } = useTheme();
  const { foreground, container } = tones[tone];
  useAnnouncement(`${title}. ${explanation}`);

  return (
    <View role="alert" style={[styles.verdict, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={88} color={foreground} />
      <AppText
        role="heading"
        variant="display"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText variant="rowTitle" weight="medium" color={foreground} isCentered>
        {explanation}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  verdict: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.card,
  },
});

export default Verdict;
