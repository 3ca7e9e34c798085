import {
  createElement,
  createNoteItem,
  formatTime,
  getElement,
  postJson,
  renderList,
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

const renderNotes = (notes) =>
  renderList(
    "notes",
    notes.map(({ body, time }) => createNoteItem(body, formatTime(time))),
    "No notes yet.",
  );

const saveField = async (event) => {
  event.preventDefault();
  const { name, baseValues } = editedField ?? findSelectedField();
  const changedFields = { [name]: getElement("value").value };
  try {
    const { status, message } = await postJson("vitals", { changedFields, baseValues });
    getElement("status").textContent = RESULT_TEXTS[status] ?? message ?? status;
    editedField = null;
  } catch (error) {
    getElement("status").textContent = error.message;
  }
};

await startPage(() => {
  subscribe("vitals", renderVitals);
  subscribe("notes", renderNotes);
  getElement("field").onchange = fillValue;
  getElement("value").oninput = () => (editedField ??= findSelectedField());
  getElement("form").onsubmit = saveField;
});
