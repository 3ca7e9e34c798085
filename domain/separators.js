import { removeInvisibleCharacters } from "./invisibleCharacters.js";

/** Removes the spaces, dots and dashes that people put between the groups of a number or code. */
export const removeSeparators = (text) =>
  removeInvisibleCharacters(text).replace(/[\s.\-\u2010-\u2015]/g, "");
