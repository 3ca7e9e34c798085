import { removeInvisibleCharacters } from "./invisibleCharacters.js";

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const SEPARATORS = /[\s.,\-\u2010-\u2015]+/g;

// Unicode decomposition leaves these letters whole.
const LETTER_REPLACEMENTS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", ı: "i" };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Returns the string that search compares. Apply it to both the query and the stored text. */
export const normalizeSearchText = (text) =>
  removeInvisibleCharacters(text ?? "")
    .replace(APOSTROPHES, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .normalize("NFC")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, " ")
    .trim();
