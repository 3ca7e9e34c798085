import { useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useAccount } from "../hooks/useAccount";
import { useAdapters } from "../hooks/useAdapters";
import { useCurrentUser } from "../hooks/useCurrentUser";
import { OpenNotificationContext } from "../hooks/useOpenNotification";
import { useOrganisation } from "../hooks/useOrganisation";
import { useSaveAction } from "../hooks/useSaveAction";
import { useSession } from "../hooks/useSession";
import { startNotificationAlerts } from "../services/notificationAlerts";
import { markNotificationRead } from "../services/notifications";
import { getTargetRoutes } from "./getTargetRoutes";

/**
 * Presents new notifications and opens tapped ones. `children(containerProps, tap)` renders the
 * NavigationContainer, which is replaced when the organisation changes.
 */
const NotificationRouter = ({ children }) => {
  const { pushGateway } = useAdapters();
  const { isLocked, selectOrganisation } = useAccount();
  const session = useSession();
  const { orgIds } = useCurrentUser();
  const orgId = useOrganisation().id;
  const runSave = useSaveAction();
  const navigationRef = useNavigationContainerRef();
  const [readyOrgId, setReadyOrgId] = useState(null);
  const [tap, setTap] = useState(null);
  const handledTapRef = useRef(null);

  useEffect(() => startNotificationAlerts(session, pushGateway), [session, pushGateway]);

  useEffect(() => pushGateway.onOpen((data) => setTap({ ...data })), [pushGateway]);

  // A tap waits for the unlock, then for its organisation, then for that organisation's navigator.
  useEffect(() => {
    if (!tap || tap === handledTapRef.current || isLocked) return;
    if (tap.userId !== session.userId || !orgIds.includes(tap.orgId)) {
      handledTapRef.current = tap;
    } else if (tap.orgId !== orgId) {
      selectOrganisation(tap.orgId);
    } else if (readyOrgId === orgId) {
      handledTapRef.current = tap;
      for (const { name, params } of getTargetRoutes(tap.targetPath)) {
        navigationRef.navigate(name, params, { pop: true });
      }
      runSave(() => markNotificationRead(session, tap.notificationId));
    }
  }, [
    tap,
    isLocked,
    session,
    orgIds,
    orgId,
    readyOrgId,
    selectOrganisation,
    navigationRef,
    runSave,
  ]);

  return (
    <OpenNotificationContext value={setTap}>
      {children({ ref: navigationRef, onReady: () => setReadyOrgId(orgId) }, tap)}
    </OpenNotificationContext>
  );
};

export default NotificationRouter;
