import { z } from "zod";
import { MAX_INSTANT_MS } from "../limits.js";

export const MUTATION_SCHEMA_VERSION = 1;
export const MAX_BATCH_MUTATION_COUNT = 200;
/** Both lengths are those of the JSON text, in UTF-16 code units. */
export const MAX_BATCH_LENGTH = 1_000_000;
export const MAX_MUTATION_LENGTH = 200_000;

export const idSchema = z.string().regex(/^(?!__)[A-Za-z0-9_-]{1,256}$/);

const valuesSchema = z.record(z.string(), z.unknown());

export const envelopeSchema = z.strictObject({
  id: idSchema,
  mutationType: z.string().max(64),
  schemaVersion: z.literal(MUTATION_SCHEMA_VERSION),
  authorId: idSchema,
  orgId: idSchema,
  caseId: idSchema.nullable().default(null),
  documentId: idSchema,
  baseVersion: z.int().nonnegative().default(0),
  baseValues: valuesSchema.default({}),
  changedFields: valuesSchema,
  dependsOn: z.array(idSchema).max(MAX_BATCH_MUTATION_COUNT).default([]),
  createdAt: z.int().min(0).max(MAX_INSTANT_MS),
  clockOffsetMs: z.int().min(-MAX_INSTANT_MS).max(MAX_INSTANT_MS).default(0),
  utcOffsetMinutes: z.int().min(-720).max(840).default(0),
});
