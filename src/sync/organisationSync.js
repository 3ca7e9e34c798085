import { doc } from "firebase/firestore";

import { LIVE_COLLECTIONS } from "../../domain/collections.js";
import { decodeSnapshot } from "../../domain/firestoreCodec.js";
import { getOrganisationPath } from "../../domain/paths.js";
import { readDocument } from "../storage/documents.js";
import { eraseOrganisationCache } from "../storage/eraseCache.js";
import { prefetchCaseDetails } from "./caseDetails.js";
import { backfillFeed, followFeed, initializeFeed } from "./feeds.js";
import { commitInScope, listen } from "./listen.js";
import { replaceDocument } from "./serverDocuments.js";

const startPrefetch = (context) => {
  const { scope, database } = context;
  const prefetch = scope.createWorker(() => prefetchCaseDetails(context));
  scope.onStop(
    database.subscribe((changes) => {
      if (changes.some(({ collection }) => ["cases", "pins"].includes(collection))) prefetch();
    }),
  );
  return prefetch();
};

const runFeeds = async (context, onInitialized) => {
  const { scope } = context;
  const startFeed = async (collection) => {
    await scope.retry(() => initializeFeed(context, collection));
    scope.retry(({ resetBackoff }) => followFeed(context, collection, resetBackoff));
  };
  // In a first sync, the open cases would otherwise be committed after every other collection.
  await startFeed("cases");
  await Promise.all(LIVE_COLLECTIONS.filter((name) => name !== "cases").map(startFeed));
  // Details are fetched only once every cursor is fixed, so that no change falls in between.
  onInitialized();
  await Promise.all([
    startPrefetch(context),
    ...LIVE_COLLECTIONS.map((collection) => scope.retry(() => backfillFeed(context, collection))),
  ]);
};

/**
 * Keeps one organisation's cache current until `context.scope` stops. Returns a function that
 * gives the context in which case details may be fetched, or null while there is none.
 */
export const startOrganisationSync = (context) => {
  const { scope, database, firestore, orgId } = context;
  const path = getOrganisationPath(orgId);
  let feedScope = null;
  let initializedContext = null;

  const startFeeds = () => {
    feedScope = scope.createChild();
    const feedContext = { ...context, scope: feedScope };
    runFeeds(feedContext, () => {
      initializedContext = feedContext;
      context.events.emit("resume");
    });
  };

  const handleSnapshot = async (snapshot) => {
    const organisation = decodeSnapshot(snapshot);
    if (!organisation || snapshot.metadata.fromCache) return;
    const cached = await readDocument(database, path);
    const isCacheObsolete = cached && cached.syncEpoch !== organisation.syncEpoch;
    if (isCacheObsolete) feedScope?.stop();
    await commitInScope(context, async (transaction) => {
      if (isCacheObsolete) await eraseOrganisationCache(transaction, orgId);
      await replaceDocument(transaction, organisation);
    });
    if (!feedScope || feedScope.isStopped()) startFeeds();
  };

  scope.retry(() => listen(scope, doc(firestore, path), handleSnapshot));
  return () => (initializedContext?.scope.isStopped() ? null : initializedContext);
};
