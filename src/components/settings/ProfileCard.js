import { StyleSheet, View } from "react-native";

import { ROLE_LABELS } from "../../../domain/roles";
import { spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import OrganisationRow from "./OrganisationRow";

const ProfileCard = () => {
  const { displayName, email, role } = useCurrentUser();
  return (
    <Card hasRows>
      <ListRow style={styles.profile}>
        <Avatar name={displayName} size={56} />
        <View style={styles.text}>
          <AppText variant="heading">{displayName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {ROLE_LABELS[role]}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {email}
          </AppText>
        </View>
      </ListRow>
      <OrganisationRow />
    </Card>
  );
};

const styles = StyleSheet.create({
  profile: { paddingVertical: spacing.lg },
  text: { flex: 1 },
});

export default ProfileCard;
