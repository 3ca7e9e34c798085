import { useEffect } from "react";

import { getUserPath } from "../../domain/paths";
import BrandBackground from "../components/common/BrandBackground";
import LockCover from "../components/lock/LockCover";
import { useAccount } from "../hooks/useAccount";
import { CurrentUserContext } from "../hooks/useCurrentUser";
import { useDocument } from "../hooks/useDocuments";
import { OrganisationContext } from "../hooks/useOrganisation";
import { useOrganisations } from "../hooks/useOrganisations";
import { useQuickUnlock } from "../hooks/useQuickUnlock";
import { useSession } from "../hooks/useSession";
import OrganisationScreen from "../screens/auth/OrganisationScreen";
import LockScreen from "../screens/lock/LockScreen";
import QuickUnlockOfferScreen from "../screens/lock/QuickUnlockOfferScreen";
import WorkspaceNavigator from "./WorkspaceNavigator";

const CurrentStep = ({ user, organisations }) => {
  const { selectedOrgId, selectOrganisation, startSync } = useAccount();
  const { wasSetUpOffered } = useQuickUnlock().settings;
  const orgId = user.orgIds.length === 1 ? user.orgIds[0] : selectedOrgId;
  const organisation = organisations.find(({ id }) => id === orgId);

  useEffect(() => startSync(), [startSync]);

  // Storing a sole organisation keeps it open when the user is added to a second.
  useEffect(() => {
    if (orgId !== selectedOrgId) selectOrganisation(orgId);
  }, [orgId, selectedOrgId, selectOrganisation]);

  if (!organisation) return <OrganisationScreen organisations={organisations} />;
  if (!wasSetUpOffered) return <QuickUnlockOfferScreen />;
  return (
    <OrganisationContext value={organisation}>
      <WorkspaceNavigator />
    </OrganisationContext>
  );
};

const SignedInNavigator = () => {
  const user = useDocument(getUserPath(useSession().userId));
  const organisations = useOrganisations(user);
  if (!organisations) return <BrandBackground />;

  return (
    <CurrentUserContext value={user}>
      <LockCover lockScreen={<LockScreen />}>
        <CurrentStep user={user} organisations={organisations} />
      </LockCover>
    </CurrentUserContext>
  );
};

export default SignedInNavigator;
