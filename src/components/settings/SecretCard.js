import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { radius, spacing } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconAction from "../common/IconAction";
import { showToast } from "../common/showToast";

const groupCharacters = (secret) => secret.match(/.{1,4}/g).join(" ");

const SecretCard = ({ secret, uri }) => {
  const { colors } = useTheme();
  const { clipboard, links } = useAdapters();

  const openAuthenticator = () =>
    links.openUrl(uri).catch(() =>
      showToast({
        tone: "warning",
        title: "No authenticator app was found",
        message: "Install one, or type the key into one on another phone.",
      }),
    );

  const copySecret = () =>
    clipboard.copyText(secret).then(
      () => showToast({ tone: "success", title: "Key copied" }),
      () => showToast({ tone: "error", title: "The key could not be copied" }),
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
        <IconAction icon="content-copy" label="Copy key" color="primary" onPress={copySecret} />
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
