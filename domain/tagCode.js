import { removeInvisibleCharacters } from "./invisibleCharacters.js";

const URL_PATTERN = /^([a-z][a-z\d+.-]*:\/\/|[\w-]+(\.[\w-]+)+[/?])/i;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;
const CONTROL_PICTURES_OFFSET = 0x2400;

// SQLite truncates text at NUL, and Firestore refuses an unpaired surrogate.
const toStorableCharacter = (character) => {
  const codePoint = character.codePointAt(0);
  if (codePoint < 0x20) return String.fromCodePoint(CONTROL_PICTURES_OFFSET + codePoint);
  if (codePoint >= 0xd800 && codePoint <= 0xdfff) return "\ufffd";
  return character;
};

const hasEanCheckDigit = (digits) =>
  [...digits].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0) % 10 ===
  0;

// One printed UPC-A symbol is read as 12 digits or as EAN-13 with a leading zero, by platform.
const isPaddedUpcA = (code) => /^0\d{12}$/.test(code) && hasEanCheckDigit(code);

/**
 * Returns the canonical code of a scanned or typed tag, or "" for blank `text`. The result may
 * contain "/" and be thousands of characters long, so it is not a valid document id.
 */
export const normalizeTagCode = (text) => {
  const code = Array.from(removeInvisibleCharacters(text).trim(), toStorableCharacter).join("");
  if (URL_PATTERN.test(code)) return code;
  if (isPaddedUpcA(code)) return code.slice(1);
  return code.replace(TYPOGRAPHIC_DASHES, "-").toUpperCase();
};
