import { StyleSheet, View } from "react-native";

import { formatContactRole } from "../../../domain/family/contact";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";

const ContactIdentity = ({ contact, hasAvatar = true, textProps }) => {
  const role = formatContactRole(contact);
  return (
    <>
      {hasAvatar && <Avatar name={contact.name} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" {...textProps}>
          {contact.name}
        </AppText>
        {role !== "" && (
          <AppText variant="caption" color="textSecondary" {...textProps}>
            {role}
          </AppText>
        )}
        {contact.syncState === "failed" && (
          <AppText variant="caption" color="error">
            Not saved
          </AppText>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });

export default ContactIdentity;
