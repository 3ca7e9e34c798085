// Soft hyphens, zero-width characters and direction marks. A phone's Contacts and call log put
// direction marks around a copied number.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

export const removeInvisibleCharacters = (text) => text.replace(INVISIBLE_CHARACTERS, "");
