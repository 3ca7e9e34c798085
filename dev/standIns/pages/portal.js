import {
  createElement,
  formatTime,
  getElement,
  postJson,
  renderList,
  renderNotes,
  showStatus,
  startPage,
  subscribe,
} from "./page.js";

const createMessageItem = ({ type, body, senderName, authorName, sentAt }) =>
  createElement(
    "li",
    type === "message.received" ? "message own" : "message",
    createElement("p", "bubble", body),
    createElement("p", "caption", `${senderName ?? authorName} · ${formatTime(sentAt)}`),
  );

const renderThread = ({ entries, isFailing }) => {
  const messages = entries
    .filter(({ type }) => type.startsWith("message."))
    .sort((first, second) => first.sentAt.localeCompare(second.sentAt));
  const notes = entries
    .filter(({ type }) => type === "note.shared")
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt))
    .map(({ body, authorName, createdAt }) => ({
      body,
      caption: `${authorName} · ${formatTime(createdAt)}`,
    }));
  renderList("messages", messages.map(createMessageItem), "No messages yet.");
  renderNotes(notes, "The funeral home has shared no notes.");
  getElement("messages").scrollTop = getElement("messages").scrollHeight;
  getElement("failure").checked = isFailing;
};

const showError = ({ message }) => showStatus(message);

const sendMessage = async (event) => {
  event.preventDefault();
  const body = getElement("body");
  showStatus("");
  event.submitter.disabled = true;
  try {
    await postJson("messages", { senderName: getElement("sender").value, body: body.value });
    body.value = "";
  } catch (error) {
    showError(error);
  }
  event.submitter.disabled = false;
};

await startPage(() => {
  subscribe("thread", renderThread);
  getElement("form").onsubmit = sendMessage;
  getElement("failure").onchange = ({ target }) =>
    postJson("failure", { isFailing: target.checked }).catch(showError);
  getElement("controls").disabled = false;
});
