import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, spacing } from "../../constants/theme";
import { useContacts } from "../../hooks/useContacts";
import { useIsNarrow } from "../cases/useIsNarrow";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import MenuRow from "../common/MenuRow";
import useColumnInset from "../common/useColumnInset";
import CallButton from "../links/CallButton";
import ContactIdentity from "./ContactIdentity";

// The card does not scroll, so its height is taken from the thread.
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

/** The first contact, above the thread. It leads to all of them. */
const PrimaryContactCard = ({ caseId, isEditable }) => {
  const navigation = useNavigation();
  const paddingHorizontal = useColumnInset();
  const hasAvatar = !useIsNarrow();
  const contacts = useContacts(caseId);
  const contact = contacts?.[0];
  if (!contacts || (!contact && !isEditable)) return null;

  return (
    <View style={[styles.container, { paddingHorizontal }]}>
      <Card hasRows>
        {contact ? (
          <ListRow
            accessibilityHint="Opens the family contacts"
            onPress={() => navigation.navigate("FamilyContacts", { caseId })}
            trailing={contact.phone ? <CallButton contact={contact} /> : null}
          >
            <ContactIdentity contact={contact} hasAvatar={hasAvatar} textProps={LINE_PROPS} />
            <AppText variant="label" color="primary" {...LINE_PROPS}>
              {contacts.length > 1 ? `All ${contacts.length}` : "Details"}
            </AppText>
          </ListRow>
        ) : (
          <MenuRow
            icon="account-plus-outline"
            label="Add a family contact"
            onPress={() => navigation.navigate("EditContact", { caseId })}
          />
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

export default PrimaryContactCard;
