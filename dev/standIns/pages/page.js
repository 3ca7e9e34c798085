const caseId = new URLSearchParams(location.search).get("case");

const getApiUrl = (name) => `/api/${name}?case=${encodeURIComponent(caseId)}`;

export const getElement = (id) => document.getElementById(id);

/** `children` are nodes or strings. A string is always text, never markup. */
export const createElement = (tagName, className, ...children) => {
  const element = Object.assign(document.createElement(tagName), { className });
  element.append(...children);
  return element;
};

export const formatTime = (time) =>
  new Date(time).toLocaleString("en-US", { dateStyle: "medium", timeStyle: "short" });

export const renderList = (id, items, emptyText) =>
  getElement(id).replaceChildren(
    ...(items.length > 0 ? items : [createElement("li", "caption", emptyText)]),
  );

const createNoteItem = ({ body, caption }) =>
  createElement("li", "note", createElement("p", "", body), createElement("p", "caption", caption));

export const renderNotes = (notes, emptyText) =>
  renderList("notes", notes.map(createNoteItem), emptyText);

export const showStatus = (text) => {
  getElement("status").textContent = text;
};

export const subscribe = (name, onValue) => {
  new EventSource(getApiUrl(name)).onmessage = ({ data }) => onValue(JSON.parse(data));
};

/** Rejects with the server's message. */
export const postJson = async (name, body) => {
  const response = await fetch(getApiUrl(name), { method: "POST", body: JSON.stringify(body) });
  const json = await response.json();
  if (!response.ok) throw new Error(json.message);
  return json;
};

const renderCaseHeading = (summary) => {
  getElement("case-name").textContent = summary?.name ?? "No such case";
  getElement("case-caption").textContent = summary
    ? `${summary.caseNumber} · ${summary.status}`
    : "";
};

/** Fills the case picker, and calls `showCase` once the address names a case. */
export const startPage = async (showCase) => {
  const cases = await (await fetch("/api/cases")).json();
  const openCase = (id) => location.replace(`?case=${encodeURIComponent(id)}`);
  if (!caseId) {
    if (cases.length > 0) openCase(cases[0].id);
    return;
  }
  const picker = createElement("select", "");
  document.querySelector("header").append(createElement("label", "", "Case ", picker));
  cases.sort((first, second) => first.name.localeCompare(second.name));
  picker.append(...cases.map(({ id, name, orgId }) => new Option(`${name} (${orgId})`, id)));
  picker.value = caseId;
  picker.onchange = () => openCase(picker.value);
  subscribe("case", renderCaseHeading);
  showCase();
};
