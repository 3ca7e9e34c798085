import { caseHandlers } from "./handlers/cases.js";
import { custodyHandlers } from "./handlers/custody.js";
import { familyHandlers } from "./handlers/family.js";
import { noteHandlers } from "./handlers/notes.js";
import { personalHandlers } from "./handlers/personal.js";
import { serviceHandlers } from "./handlers/service.js";
import { taskHandlers } from "./handlers/tasks.js";

/**
 * One handler per `mutationType`.
 *
 * - `title`: what the Sync screen and the history call the change.
 * - `record`: the field declarations of `changedFields`, if a form edits them.
 * - `getText(mutation)`: the author's text, for a change without a record.
 * - `getPath(mutation)`: the document that the mutation creates or edits.
 * - `isCreation`: that document must not exist yet. It stays visible when the mutation fails.
 * - `isPersonal`: the phone writes the document itself, and only `apply` runs.
 * - `isCaseRecord`: the case document is written only if a summary field changes, since every
 *   phone reads each write to it. Any other mutation of a case writes the case document.
 * - `isCaseOptional`: `caseId` may be null. `allowsClosedCase`: accepted on a closed case.
 * - `getLockKeys(mutation)`: further resources; mutations that share one share a transaction.
 *   Like `getPath` it gets unvalidated `changedFields`, and a throw would fail the whole batch.
 * - `getProvidedKeys`, `getRequiredKeys`: further ordering; see dependencies.js.
 * - `validate(store, mutation, context)`: server only. Returns the normalised `changedFields`,
 *   or throws a MutationError.
 * - `apply(store, mutation, context)`: runs on the phone and on the server. The phone may run it
 *   again over its own result, or without some documents, so it is idempotent and never throws.
 * - `finalize(store, mutation, context)`: server only, after `apply`: numbers, notifications.
 *   Its context also has `previousDocument`, the document at `getPath` before the mutation.
 */
const HANDLERS = new Map(
  Object.entries({
    ...caseHandlers,
    ...serviceHandlers,
    ...noteHandlers,
    ...taskHandlers,
    ...familyHandlers,
    ...custodyHandlers,
    ...personalHandlers,
  }),
);

export const MUTATION_TYPES = [...HANDLERS.keys()];

export const getHandler = (mutation) => HANDLERS.get(mutation.mutationType);
