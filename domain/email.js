import { removeInvisibleCharacters } from "./invisibleCharacters.js";

// As a mail app copies an address: "Claire O’Neill <claire@example.com>".
const NAMED_ADDRESS = /^[^<>@]*<([^<>]+)>$/;

/** Returns the bare address in lower case. It does not validate it. */
export const normalizeEmail = (text) =>
  removeInvisibleCharacters(text)
    .trim()
    .toLowerCase()
    .replace(NAMED_ADDRESS, "$1")
    .replace(/^mailto:/, "")
    .replaceAll("’", "'");
