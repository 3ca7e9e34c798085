import { formatCaseReference } from "../custody/caseText.js";
import { demographicsRecord } from "../demographics.js";
import { formatLegalName } from "../personName.js";
import { getDisplaySections } from "../records/displaySections.js";
import { vitalsRecord } from "../vitals.js";
import { html } from "./html.js";
import { renderPage, renderSignatureLines } from "./page.js";

// The medical certifier supplies the cause. It is confidential, and the worksheet leaves the home.
const OMITTED_FIELDS = ["causeOfDeath"];
const MAX_NARROW_TEXT_LENGTH = 40;

const STYLES = `
  .instructions { margin: 8pt 0; }
  .section { display: flex; gap: 10pt; padding: 2pt 0; border-top: 0.5pt solid #c9d1dc; break-inside: avoid; }
  .section h2 { flex: none; width: 68pt; margin: 3pt 0; font-size: 9pt; break-after: auto; }
  dl { flex: 1; display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); column-gap: 10pt; margin: 0; }
  dl div { padding: 3pt 0; }
  dl .wide { grid-column: span 2; }
  dt { color: #5b6472; font-size: 7.5pt; }
  dd { margin: 0; font-size: 9.5pt; font-weight: 600; line-height: 1.25; }
  dd.blank { color: #5b6472; font-style: italic; font-weight: 400; }
  .approval { padding-top: 8pt; border-top: 1.5pt solid #0b4f8f; break-inside: avoid; break-before: avoid; }
  .approval .signatures { margin-top: 30pt; }
  footer { margin-top: 8pt; }
`;

const renderRow = ({ label, text, detail }) =>
  html`<div class="${text?.length > MAX_NARROW_TEXT_LENGTH && "wide"}">
    <dt>${label}</dt>
    ${text === null ? html`<dd class="blank">Not recorded</dd>` : html`<dd>${text}</dd>`}
    ${detail && html`<dd>${detail}</dd>`}
  </div>`;

const renderSection = ({ title, rows }) =>
  html`<section class="section">
    <h2>${title}</h2>
    <dl>${rows.filter(({ name }) => !OMITTED_FIELDS.includes(name)).map(renderRow)}</dl>
  </section>`;

/** The page that the informant proofreads and signs. `context` is the record context. */
export const renderVitalsWorksheet = ({
  caseSummary,
  vitals,
  demographics,
  context,
  printedBy,
  printedAt,
}) => {
  const sections = [
    ...getDisplaySections(vitalsRecord, vitals, context),
    ...getDisplaySections(demographicsRecord, demographics, context),
  ];
  return renderPage({
    organisation: context.organisation,
    title: "Vitals worksheet",
    heading: formatLegalName(vitals),
    subheading: formatCaseReference(caseSummary),
    printedBy,
    printedAt,
    styles: STYLES,
    content: html`<p class="instructions">
        These details register the death. Please check every spelling and date, and write any
        correction beside it.
      </p>
      ${sections.map(renderSection)}
      <div class="approval">
        <p>
          I have read these details. With my corrections, they are true to the best of my knowledge.
        </p>
        ${renderSignatureLines(["Informant’s signature", "Printed name", "Date"])}
      </div>`,
  });
};
