import { formatZonedDateTime } from "../zonedTime.js";
import { html, trustMarkup } from "./html.js";

export const PAGE_MARGIN_INCHES = 0.6;

// Printed pages use system fonts, because the print engine cannot load the app's bundled ones.
const BASE_STYLES = `
  @page { size: letter; margin: ${PAGE_MARGIN_INCHES}in; }
  * { box-sizing: border-box; }
  body {
    margin: 0;
    color: #1f2937;
    font: 10pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
    overflow-wrap: anywhere;
  }
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid #0b4f8f; }
  .masthead { display: flex; justify-content: space-between; gap: 24pt; color: #0b4f8f; font-weight: 600; }
  .masthead :last-child { flex: none; text-transform: uppercase; letter-spacing: 0.06em; }
  h1 { margin: 12pt 0 2pt; font-size: 20pt; line-height: 1.2; }
  h2 { margin: 16pt 0 4pt; color: #0b4f8f; font-size: 11pt; break-after: avoid; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid #c9d1dc; text-align: left; vertical-align: top; }
  th { color: #5b6472; font-size: 8.5pt; font-weight: 600; }
  .secondary { color: #5b6472; }
  .signatures { display: flex; gap: 24pt; margin-top: 44pt; break-inside: avoid; }
  .signatures p { flex: 1; padding-top: 3pt; border-top: 0.75pt solid #1f2937; color: #5b6472; font-size: 8.5pt; }
  footer { margin-top: 16pt; color: #5b6472; font-size: 8.5pt; }
`;

/** Returns a whole HTML document as a string. `content` is `html` markup; `styles` is CSS. */
export const renderDocument = ({ title, styles = "", content }) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title}</title>
          ${trustMarkup(`<style>${BASE_STYLES}${styles}</style>`)}
        </head>
        <body>
          ${content}
        </body>
      </html>`,
  );

/** One ruled line to write on per label, side by side. */
export const renderSignatureLines = (labels) =>
  html`<div class="signatures">${labels.map((label) => html`<p>${label}</p>`)}</div>`;

/**
 * A document with the organisation's letterhead. `title` names the kind of document, `heading` the
 * person, and `printedBy` the user.
 */
export const renderPage = ({
  organisation,
  title,
  heading,
  subheading,
  printedBy,
  printedAt,
  styles,
  content,
}) =>
  renderDocument({
    title: `${title}: ${heading}`,
    styles,
    content: html`<header>
        <div class="masthead"><span>${organisation.name}</span><span>${title}</span></div>
        <h1>${heading}</h1>
        <p class="secondary">${subheading}</p>
      </header>
      ${content}
      <footer>
        Printed from Laurel by ${printedBy} on
        ${formatZonedDateTime(printedAt, organisation.timeZone)}
      </footer>`,
  });
