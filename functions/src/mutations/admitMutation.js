import { z } from "zod";

import { envelopeSchema, MAX_MUTATION_LENGTH } from "../../../domain/mutations/envelope.js";
import { getHandler } from "../../../domain/mutations/registry.js";

// Firestore refuses a lone surrogate, which would fail the transaction on every retry.
const parseWellFormed = (json) =>
  JSON.parse(json, (_, value) => (typeof value === "string" ? value.toWellFormed() : value));

/** The checks that need no document. Returns `{ mutation }`, or `{ result }` when refused. */
export const admitMutation = (input, author) => {
  const reject = (reason, message) => ({
    result: { id: input?.id ?? null, status: "rejected", reason, message },
  });

  const { data: mutation, error } = envelopeSchema.safeParse(input);
  if (error) return reject("invalid-mutation", z.prettifyError(error));

  const json = JSON.stringify(mutation);
  if (json.length > MAX_MUTATION_LENGTH) {
    return reject(
      "too-large",
      `The mutation has ${json.length} characters; the limit is ${MAX_MUTATION_LENGTH}`,
    );
  }
  const handler = getHandler(mutation);
  if (!handler || handler.isPersonal) {
    return reject("invalid-mutation", `Unknown mutationType "${mutation.mutationType}"`);
  }
  if (!mutation.caseId && !handler.isCaseOptional) {
    return reject("invalid-mutation", `caseId is required for "${mutation.mutationType}"`);
  }
  if (mutation.authorId !== author.id) {
    return reject("not-author", "Only the person who made this change can send it.");
  }
  if (!author.orgIds.includes(mutation.orgId)) {
    return reject("not-member", "You are no longer a member of this organisation.");
  }
  return { mutation: parseWellFormed(json) };
};
