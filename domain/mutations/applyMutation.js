import { getCasePath } from "../paths.js";
import { getHandler } from "./registry.js";

/** The reducer that the phone runs over its cache and the server runs in its transaction. */
export const applyMutation = async (store, mutation, context) => {
  const handler = getHandler(mutation);
  await handler.apply(store, mutation, context);
  if (mutation.caseId && !handler.isPersonal && !handler.isCaseRecord) {
    await store.update(getCasePath(mutation.caseId), { updatedAt: context.time });
  }
};
