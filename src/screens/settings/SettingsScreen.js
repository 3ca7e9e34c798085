import { useState } from "react";

import { formatQuantity } from "../../../domain/quantity";
import SignOutSheet from "../../components/auth/SignOutSheet";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import HeaderBar from "../../components/common/HeaderBar";
import MenuRow from "../../components/common/MenuRow";
import ScrollPage from "../../components/common/ScrollPage";
import SectionLabel from "../../components/common/SectionLabel";
import BiometricRow from "../../components/settings/BiometricRow";
import PasscodeRow from "../../components/settings/PasscodeRow";
import ProfileCard from "../../components/settings/ProfileCard";
import ConnectionStrip from "../../components/sync/ConnectionStrip";
import SyncIndicator from "../../components/sync/SyncIndicator";
import { useAdapters } from "../../hooks/useAdapters";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useUnsentCount } from "../../hooks/useUnsentCount";

const SettingsScreen = ({ navigation }) => {
  const { appVersion } = useAdapters();
  const { twoFactorEnabled } = useCurrentUser();
  const unsentCount = useUnsentCount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <>
      <HeaderBar title="Settings" actions={<SyncIndicator />} />
      <ConnectionStrip />
      <ScrollPage>
        <ProfileCard />

        <SectionLabel>Security</SectionLabel>
        <Card hasRows>
          <MenuRow
            icon="shield-key-outline"
            label="Two-factor sign-in"
            description={twoFactorEnabled ? "On" : "Off"}
            onPress={() =>
              navigation.navigate(twoFactorEnabled ? "DisableTwoFactor" : "EnableTwoFactor")
            }
          />
          <PasscodeRow onChoosePasscode={() => navigation.navigate("Passcode")} />
          <BiometricRow />
        </Card>

        <SectionLabel>This phone</SectionLabel>
        <Card hasRows>
          <MenuRow
            icon="bell-outline"
            label="Notifications"
            description="They arrive only while Laurel is open"
            onPress={() => navigation.navigate("NotificationSettings")}
          />
          <MenuRow
            icon="cloud-sync-outline"
            label="Sync"
            description={
              unsentCount > 0
                ? `${formatQuantity(unsentCount, "change")} to send`
                : "All changes sent"
            }
            onPress={() => navigation.navigate("Sync")}
          />
        </Card>

        <Card hasRows>
          <MenuRow
            icon="logout"
            label="Sign out"
            isDestructive
            hasChevron={false}
            onPress={() => setIsSignOutOpen(true)}
          />
        </Card>
        <AppText variant="caption" color="textSecondary" isCentered>
          Laurel {appVersion}
        </AppText>
      </ScrollPage>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
};

export default SettingsScreen;
