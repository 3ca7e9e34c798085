import { deleteValue, readValue, writeValue } from "../storage/keyValues.js";

// Unsaved form text. It is not cache: it outlasts a sign-out, in its author's database.

export const readDraft = ({ database }, key) => readValue(database, `draft/${key}`);

export const saveDraft = ({ database }, key, value) => writeValue(database, `draft/${key}`, value);

export const deleteDraft = ({ database }, key) => deleteValue(database, `draft/${key}`);
