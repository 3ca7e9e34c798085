import { formatCaseReference, formatLifeDates } from "../custody/caseText.js";
import { describeTag, describeWhereabouts } from "../custody/tags.js";
import { buildTimeline } from "../custody/timeline.js";
import { joinDetails } from "../joinDetails.js";
import { getMemberName } from "../memberName.js";
import { formatLegalName, formatPersonName } from "../personName.js";
import { formatZoned, formatZonedTime } from "../zonedTime.js";
import { html } from "./html.js";
import { renderPage, renderSignatureLines } from "./page.js";

const SYNC_NOTES = { waiting: "Not yet synced", failed: "Not accepted by the office system" };

const STYLES = `
  .history { font-size: 9pt; }
  .caption { padding: 0; border: 0; }
  .time { width: 14%; }
  .action { width: 36%; }
  .voided { text-decoration: line-through; }
  .detail { color: #5b6472; font-size: 8.5pt; white-space: pre-wrap; }
`;

const renderTagRow = (tag) =>
  html`<tr>
    <td>${tag.code}</td>
    <td>${joinDetails([describeTag(tag), tag.discNumber && `Disc ${tag.discNumber}`])}</td>
    <td>${describeWhereabouts(tag)}</td>
  </tr>`;

const renderEntryRow = ({ event, action, details, from, to, isVoided }, members, timeZone) => {
  const textClass = isVoided ? "voided" : "";
  const status = joinDetails([isVoided && "Voided", SYNC_NOTES[event.syncState]]);
  return html`<tr>
    <td>
      <p>${formatZoned(event.at, timeZone, "MMM d, yyyy")}</p>
      <p class="detail">${formatZonedTime(event.at, timeZone)}</p>
    </td>
    <td>
      <p class="${textClass}">${action}</p>
      <p class="detail">${joinDetails(details)}</p>
      <strong>${status}</strong>
    </td>
    <td class="${textClass}">${from}</td>
    <td class="${textClass}">${to}</td>
    <td>${getMemberName(members, event.userId)}</td>
  </tr>`;
};

const renderTags = (tags) =>
  html`<h2>Tags</h2>
    <table>
      <thead>
        <tr>
          <th>Code</th>
          <th>On</th>
          <th>Now</th>
        </tr>
      </thead>
      <tbody>
        ${tags.map(renderTagRow)}
      </tbody>
    </table>`;

/** Every entry, oldest first and voided ones included. The table head names the person on each page. */
export const renderCustodyRecord = ({
  organisation,
  caseSummary,
  tags,
  events,
  members,
  printedBy,
  printedAt,
}) =>
  renderPage({
    organisation,
    title: "Custody record",
    heading: formatLegalName(caseSummary),
    subheading: joinDetails([formatCaseReference(caseSummary), formatLifeDates(caseSummary)]),
    printedBy,
    printedAt,
    styles: STYLES,
    content: html`${tags.length > 0 && renderTags(tags)}
      <table class="history">
        <colgroup>
          <col class="time" />
          <col class="action" />
          <col span="3" />
        </colgroup>
        <thead>
          <tr>
            <td colspan="5" class="caption">
              <h2>Chain of custody of ${formatPersonName(caseSummary)}</h2>
            </td>
          </tr>
          <tr>
            <th>When</th>
            <th>What</th>
            <th>From</th>
            <th>To</th>
            <th>Recorded by</th>
          </tr>
        </thead>
        <tbody>
          ${buildTimeline(events).map((entry) =>
            renderEntryRow(entry, members, organisation.timeZone),
          )}
        </tbody>
      </table>
      ${renderSignatureLines(["Funeral director’s signature", "Date"])}`,
  });
