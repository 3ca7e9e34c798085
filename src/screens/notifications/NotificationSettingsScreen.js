import { NOTIFICATION_KINDS } from "../../../domain/notificationKinds";
import AlertBanner from "../../components/common/AlertBanner";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import HeaderBar from "../../components/common/HeaderBar";
import ScrollPage from "../../components/common/ScrollPage";
import SectionLabel from "../../components/common/SectionLabel";
import SwitchRow from "../../components/common/SwitchRow";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import { useAlertPermission } from "../../hooks/useAlertPermission";
import { useDocument } from "../../hooks/useDocuments";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useSaveAction } from "../../hooks/useSaveAction";
import { useSession } from "../../hooks/useSession";
import { getPreferencesPath, setKindMuted } from "../../services/notifications";

const KindSwitches = ({ orgId }) => {
  const runSave = useSaveAction();
  const preferences = useDocument(getPreferencesPath(useSession().userId, orgId));
  if (preferences === undefined) return null;
  return (
    <Card hasRows>
      {Object.entries(NOTIFICATION_KINDS).map(([kind, { icon, label, description }]) => (
        <SwitchRow
          key={kind}
          icon={icon}
          label={label}
          description={description}
          value={!preferences?.mutedKinds.includes(kind)}
          onChange={(isOn) => runSave((session) => setKindMuted(session, orgId, kind, !isOn))}
        />
      ))}
    </Card>
  );
};

const NotificationSettingsScreen = ({ navigation }) => {
  const organisation = useOrganisation();
  const { isDenied, openSystemSettings } = useAlertPermission();
  return (
    <>
      <HeaderBar title="Notification settings" onBack={navigation.goBack} />
      <ConnectionStrip />
      <ScrollPage>
        {isDenied && (
          <AlertBanner
            tone="warning"
            icon="bell-off-outline"
            title="Alerts are off on this phone"
            message="Allow notifications for Laurel in the phone’s settings."
            action={{ label: "Open Settings", onPress: openSystemSettings }}
          />
        )}
        <SectionLabel>Alerts for {organisation.name}</SectionLabel>
        <KindSwitches orgId={organisation.id} />
        <AppText variant="caption" color="textSecondary">
          Everything still appears in the Notifications tab. An alert never shows a person’s name or
          the text of a message.
        </AppText>
        <AlertBanner
          tone="primary"
          title="Alerts need Laurel to be open"
          message="Nothing new arrives while the app is closed or suspended in the background. What you missed appears when you open it."
        />
      </ScrollPage>
    </>
  );
};

export default NotificationSettingsScreen;
