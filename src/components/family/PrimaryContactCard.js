import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../constants/theme";
import { useContacts } from "../../hooks/useContacts";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import MenuRow from "../common/MenuRow";
import useColumnInset from "../common/useColumnInset";
import CallButton from "../links/CallButton";
import ContactIdentity from "./ContactIdentity";

const MIN_WIDTH_FOR_AVATAR = 360;

/** The first contact, above the thread. It leads to all of them. */
const PrimaryContactCard = ({ caseId, isEditable }) => {
  const navigation = useNavigation();
  const paddingHorizontal = useColumnInset();
  const hasAvatar = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR;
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
            <ContactIdentity contact={contact} hasAvatar={hasAvatar} numberOfLines={1} />
            <AppText variant="label" color="primary">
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
