import {
  createElement,
  formatTime,
  getElement,
  postJson,
  renderNotes,
  showStatus,
  startPage,
  subscribe,
} from "./page.js";

const RESULT_TEXTS = {
  applied: "Saved.",
  conflict: "Changed by someone else. Save again to replace their value.",
};

let fields = [];
// The field as it was when editing began, so that a change made meanwhile is a conflict.
let editedField = null;

const findSelectedField = () => fields.find(({ name }) => name === getElement("field").value);

const fillValue = () => {
  editedField = null;
  getElement("value").value = findSelectedField().value ?? "";
};

const renderVitals = (latestFields) => {
  if (fields.length === 0) {
    getElement("field").append(...latestFields.map(({ name, label }) => new Option(label, name)));
  }
  fields = latestFields;
  getElement("vitals").replaceChildren(
    ...fields.flatMap(({ label, value }) => [
      createElement("dt", "caption", label),
      createElement("dd", "", value ?? "Not recorded"),
    ]),
  );
  if (!editedField) fillValue();
  getElement("controls").disabled = false;
};

const renderLatestNotes = (notes) =>
  renderNotes(
    notes.map(({ body, time }) => ({ body, caption: formatTime(time) })),
    "No notes yet.",
  );

const saveField = async (event) => {
  event.preventDefault();
  const { name, baseValues } = editedField ?? findSelectedField();
  const changedFields = { [name]: getElement("value").value };
  try {
    const { status, message } = await postJson("vitals", { changedFields, baseValues });
    showStatus(RESULT_TEXTS[status] ?? message ?? status);
    editedField = null;
  } catch (error) {
    showStatus(error.message);
  }
};

await startPage(() => {
  subscribe("vitals", renderVitals);
  subscribe("notes", renderLatestNotes);
  getElement("field").onchange = fillValue;
  getElement("value").oninput = () => (editedField ??= findSelectedField());
  getElement("form").onsubmit = saveField;
});
