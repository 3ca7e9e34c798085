import { z } from "zod";

/** Ends a mutation without changing anything. `result` is returned to the author. */
export class MutationError extends Error {
  constructor(result) {
    super(`Mutation not applied: status=${result.status} reason=${result.reason}`);
    this.result = result;
  }
}

/** `reason` is a stable code; `message` is shown to the author. */
export const createRejection = (reason, message, details) =>
  new MutationError({ status: "rejected", reason, message, ...details });

export const createConflict = (reason, details) =>
  new MutationError({ status: "conflict", reason, ...details });

export const createCaseClosedRejection = () =>
  createRejection(
    "case-closed",
    "This case is closed. A director can reopen it in the office system.",
  );

export const createInvalidFieldsRejection = (issues) =>
  createRejection("invalid-fields", issues[0].message, { issues });

/** Returns the output of the zod `schema`, or rejects the mutation with its issues. */
export const parseOrReject = (schema, changedFields) => {
  const result = schema.safeParse(changedFields);
  if (result.success) return result.data;
  throw createInvalidFieldsRejection(
    result.error.issues.map(({ path, keys, message }) => ({
      field: String(path[0] ?? keys?.[0] ?? ""),
      message,
    })),
  );
};

/** For a mutation that takes no `changedFields`. */
export const parseNoFields = (changedFields) => parseOrReject(z.strictObject({}), changedFields);
