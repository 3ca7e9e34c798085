import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconAction from "../common/IconAction";
import { showToast } from "../common/showToast";
import { useCopyText } from "../links/useCopyText";

const groupCharacters = (secret) => secret.match(/.{1,4}/g).join(" ");

const SecretCard = ({ secret, uri }) => {
  const { colors } = useTheme();
  const { links } = useAdapters();
  const copyText = useCopyText("Key");

  const openAuthenticator = () =>
    links.openUrl(uri).catch(() =>
      showToast({
        tone: "warning",
        title: "No authenticator app was found",
        message: "Install one, or type the key into one on another phone.",
      }),
    );

  return (
    <Card title="1. Add Laurel to your authenticator">
      <ActionButton
        variant="tonal"
        icon="open-in-new"
        label="Open authenticator"
        onPress={openAuthenticator}
      />
      <AppText variant="caption" color="textSecondary">
        If this phone is shared, type the key into an authenticator on your own phone instead.
      </AppText>
      <View style={[styles.secretBox, { backgroundColor: colors.background }]}>
        <AppText selectable variant="rowTitle" style={styles.secret}>
          {groupCharacters(secret)}
        </AppText>
        <IconAction
          icon="content-copy"
          label="Copy key"
          color="primary"
          onPress={() => copyText(secret)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  secretBox: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.input,
  },
  secret: { flex: 1, letterSpacing: 1.5, lineHeight: 26 },
});

export default SecretCard;
