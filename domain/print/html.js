const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

const renderValue = (value) => {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/**
 * A template tag that escapes every value except the result of another `html` template. An array
 * is joined; null, undefined and false render nothing.
 */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + renderValue(values[index])).join(""));

/** Marks `text` as markup. Never pass it anything that a user typed. */
export const trustMarkup = (text) => new Markup(text);
