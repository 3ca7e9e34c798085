import { html } from "./html.js";

test("a value stays text", () => {
  expect(String(html`<p>${`<b>"Tom" & O'Neill`}</p>`)).toBe(
    "<p>&lt;b&gt;&quot;Tom&quot; &amp; O&#39;Neill</p>",
  );
});

test("nested templates are joined without being escaped again", () => {
  const items = ["<", 0].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe("<p><i>&lt;</i><i>0</i></p>");
});

test.each([null, undefined, false])("%p renders nothing", (value) => {
  expect(String(html`<p>${value}</p>`)).toBe("<p></p>");
});
