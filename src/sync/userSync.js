import { doc } from "firebase/firestore";

import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { getUserPath } from "../../domain/paths.js";
import { listCachedOrganisations } from "../storage/documents.js";
import { eraseOrganisationCache } from "../storage/eraseCache.js";
import { commitInScope, listen } from "./listen.js";
import { startOrganisationSync } from "./organisationSync.js";
import { replaceDocument } from "./serverDocuments.js";

/**
 * Follows the user's document and syncs each organisation that it lists. Only that document, never
 * a refused request, erases an organisation's cache. Returns `getDetailContext(orgId)`.
 */
export const startUserSync = (context) => {
  const { scope, firestore, userId } = context;
  const syncByOrgId = new Map();

  const stopRemovedOrganisations = (orgIds) => {
    for (const [orgId, organisationSync] of syncByOrgId) {
      if (orgIds.includes(orgId)) continue;
      organisationSync.scope.stop();
      syncByOrgId.delete(orgId);
    }
  };

  const startAddedOrganisations = (orgIds) => {
    for (const orgId of orgIds.filter((id) => !syncByOrgId.has(id))) {
      const childScope = scope.createChild();
      const getDetailContext = startOrganisationSync({ ...context, scope: childScope, orgId });
      syncByOrgId.set(orgId, { scope: childScope, getDetailContext });
    }
  };

  const handleSnapshot = async (snapshot) => {
    if (snapshot.metadata.fromCache) return;
    const path = getUserPath(userId);
    // A deleted user belongs to no organisation.
    const user = decodeSnapshot(snapshot) ?? { id: userId, path, displayName: "", orgIds: [] };
    stopRemovedOrganisations(user.orgIds);
    await commitInScope(context, async (transaction) => {
      for (const { id } of await listCachedOrganisations(transaction)) {
        if (!user.orgIds.includes(id)) await eraseOrganisationCache(transaction, id);
      }
      await replaceDocument(transaction, user);
    });
    startAddedOrganisations(user.orgIds);
  };

  scope.retry(() => listen(scope, doc(firestore, getUserPath(userId)), handleSnapshot));
  return (orgId) => syncByOrgId.get(orgId)?.getDetailContext() ?? null;
};
