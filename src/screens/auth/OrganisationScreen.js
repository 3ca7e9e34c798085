import { useState } from "react";

import AuthLayout from "../../components/auth/AuthLayout";
import SignOutSheet from "../../components/auth/SignOutSheet";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import MenuRow from "../../components/common/MenuRow";
import SheetHost from "../../components/common/SheetHost";
import SkeletonRows from "../../components/common/SkeletonRows";
import { getCountryName } from "../../components/settings/getCountryName";
import { useAccount } from "../../hooks/useAccount";
import { useIsOnline } from "../../hooks/useConnection";
import { useCurrentUser } from "../../hooks/useCurrentUser";

const getHeading = ({ user, organisations, isOnline }) => {
  if (user.orgIds.length === 0) {
    return {
      title: "No organisation",
      message: `${user.email} does not belong to an organisation. Once your administrator adds you, it opens here.`,
    };
  }
  if (organisations.length === 0) {
    return {
      title: "Getting ready",
      message: isOnline ? "Loading your organisation." : "Loading continues once you are online.",
    };
  }
  return { title: "Choose an organisation", message: "You can switch later in Settings." };
};

/** Shown while no organisation is open: there are several, none, or none has downloaded yet. */
const OrganisationScreen = ({ organisations }) => {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { selectOrganisation } = useAccount();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isLoading = user.orgIds.length > 0 && organisations.length === 0;

  return (
    <SheetHost>
      <AuthLayout {...getHeading({ user, organisations, isOnline })}>
        {isLoading && <SkeletonRows rowCount={user.orgIds.length} label="Loading organisations" />}
        {organisations.length > 0 && (
          <Card hasRows>
            {organisations.map(({ id, name, country }) => (
              <MenuRow
                key={id}
                icon="office-building-outline"
                label={name}
                description={getCountryName(country)}
                onPress={() => selectOrganisation(id)}
              />
            ))}
          </Card>
        )}
        <ActionButton variant="text" label="Sign out" onPress={() => setIsSignOutOpen(true)} />
      </AuthLayout>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </SheetHost>
  );
};

export default OrganisationScreen;
