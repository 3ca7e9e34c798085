import QRCode from "qrcode";

import { formatCaseReference, formatLifeDates } from "../custody/caseText.js";
import { describeTag, formatTagCode } from "../custody/tags.js";
import { formatLegalName } from "../personName.js";
import { html, trustMarkup } from "./html.js";
import { renderDocument } from "./page.js";

// The QR standard requires a blank border of four modules.
const QUIET_ZONE_MODULE_COUNT = 4;

const STYLES = `
  .labels { display: flex; flex-wrap: wrap; gap: 0.15in; }
  .label {
    display: flex;
    align-items: center;
    gap: 4pt;
    width: 3.5in;
    min-height: 1.8in;
    padding: 8pt 6pt 8pt 4pt;
    border: 0.5pt dashed #8791a0;
    border-radius: 6pt;
    color: #000;
    font-size: 8pt;
    line-height: 1.3;
    break-inside: avoid;
  }
  .label svg { display: block; width: 1.35in; height: 1.35in; }
  .symbol { flex: none; width: 1.35in; font-weight: 700; font-size: 10pt; text-align: center; }
  .name { margin: 2pt 0; font-size: 12pt; font-weight: 700; line-height: 1.15; }
  .subject { font-weight: 600; }
  .organisation { margin-top: 4pt; font-size: 7.5pt; }
`;

const renderLabel = async (tag, caseSummary, organisation) => {
  const svg = await QRCode.toString(tag.code, { type: "svg", margin: QUIET_ZONE_MODULE_COUNT });
  return html`<section class="label">
    <div class="symbol">${trustMarkup(svg)}${formatTagCode(tag.code)}</div>
    <div>
      <p class="subject">${describeTag(tag)}</p>
      <p class="name">${formatLegalName(caseSummary)}</p>
      <p>${formatLifeDates(caseSummary)}</p>
      <p>${caseSummary.caseNumber && formatCaseReference(caseSummary)}</p>
      ${tag.discNumber && html`<p>Disc ${tag.discNumber}</p>`}
      <p class="organisation">${organisation.name}</p>
    </div>
  </section>`;
};

/** Resolves with a sheet that has one QR label per tag. */
export const renderTagLabels = async ({ organisation, caseSummary, tags }) => {
  const labels = await Promise.all(tags.map((tag) => renderLabel(tag, caseSummary, organisation)));
  return renderDocument({
    title: `Labels: ${formatLegalName(caseSummary)}`,
    styles: STYLES,
    content: html`<div class="labels">${labels}</div>`,
  });
};
