import { z } from "zod";
import { normalizeEmail } from "../../domain/email.js";
import { MAX_TEXT_LENGTH } from "../../domain/limits.js";
import { ROLE_LABELS } from "../../domain/roles.js";

const MIN_PASSWORD_LENGTH = 8;
const MAX_DUE_DAY_COUNT = 3650;

// A longer name or location would be refused in a mention or a check-in.
const textSchema = z
  .string()
  .trim()
  .min(1, "must not be blank")
  .refine(
    (value) => value.length <= MAX_TEXT_LENGTH,
    `must have at most ${MAX_TEXT_LENGTH} characters`,
  );
// Ids become document ids, and `{userId}_{orgId}` joins them with an underscore.
const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,64}$/, "must be 1 to 64 letters, digits or hyphens");

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

/** An array in which no two items are equal or, given `keys`, share a value for one of them. */
function createUniqueArray(itemSchema, keys = [undefined]) {
  return z.array(itemSchema).superRefine((items, context) => {
    for (const key of keys) {
      const values = items.map((item) => (key ? item[key] : item));
      values.forEach((value, index) => {
        if (value === undefined || values.indexOf(value) === index) return;
        const path = key ? [index, key] : [index];
        context.addIssue({ code: "custom", path, message: `"${value}" is listed twice` });
      });
    }
  });
}

function reportUnknownValues(context, { path, values, knownValues, listName }) {
  values.forEach((value, index) => {
    if (knownValues.includes(value)) return;
    const message = `"${value}" is not in ${listName}`;
    context.addIssue({ code: "custom", path: [...path, index], message });
  });
}

const caseTypeSchema = z.strictObject({
  id: idSchema,
  name: textSchema,
  isPreNeed: z.boolean().default(false),
});

const taskTemplateSchema = z.strictObject({
  id: idSchema,
  caseTypeIds: createUniqueArray(idSchema).min(1, "must name at least one case type"),
  title: textSchema,
  dueDaysAfterDeath: z.int().min(0).max(MAX_DUE_DAY_COUNT).nullable().default(null),
});

const organisationSchema = z
  .strictObject({
    id: idSchema,
    name: textSchema,
    country: z.enum(["US", "CA"]),
    timeZone: textSchema.refine(isTimeZone, 'must be an IANA time zone, such as "America/Chicago"'),
    plan: textSchema.default("standard"),
    ancestryOptions: createUniqueArray(textSchema).default([]),
    locations: createUniqueArray(textSchema).min(1, "must list at least one location"),
    crematoryLocations: createUniqueArray(textSchema).default([]),
    caseTypes: createUniqueArray(caseTypeSchema, ["id"]).min(1, "must list at least one case type"),
    taskTemplates: createUniqueArray(taskTemplateSchema, ["id"]).default([]),
  })
  .superRefine((organisation, context) => {
    reportUnknownValues(context, {
      path: ["crematoryLocations"],
      values: organisation.crematoryLocations,
      knownValues: organisation.locations,
      listName: "locations",
    });
    organisation.taskTemplates.forEach((template, index) => {
      reportUnknownValues(context, {
        path: ["taskTemplates", index, "caseTypeIds"],
        values: template.caseTypeIds,
        knownValues: organisation.caseTypes.map((caseType) => caseType.id),
        listName: "caseTypes",
      });
    });
  });

const userSchema = z.strictObject({
  id: idSchema.optional(),
  email: z.string().overwrite(normalizeEmail).pipe(z.email("must be an email address")),
  displayName: textSchema,
  role: z.enum(Object.keys(ROLE_LABELS)),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `must have at least ${MIN_PASSWORD_LENGTH} characters`)
    .optional(),
});

const fileSchema = z.strictObject({
  organisation: organisationSchema,
  users: createUniqueArray(userSchema, ["email", "id"]).min(1, "must list at least one user"),
});

/** Returns the normalised `{ organisation, users }`, or throws with one line per invalid field. */
export function validateProvisioningData(data) {
  const result = fileSchema.safeParse(data, {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `${z.core.toDotPath(issue.path) || "(top level)"}: ${issue.message}`,
  );
  throw new Error(lines.join("\n"));
}

export function parseProvisioningFile(bytes) {
  let data;
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    data = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`The file is not JSON in UTF-8: ${error.message}`, { cause: error });
  }
  return validateProvisioningData(data);
}
