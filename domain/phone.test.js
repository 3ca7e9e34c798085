import { getCallUrl, parsePhone } from "./phone.js";

test.each([
  ["(416) 555-0134", "(416) 555-0134", "tel:+14165550134"],
  ["1 416 555 0134", "(416) 555-0134", "tel:+14165550134"],
  ["416.555.0134 x12", "(416) 555-0134 ext. 12", "tel:+14165550134,12"],
  ["4165550134#12", "(416) 555-0134 ext. 12", "tel:+14165550134,12"],
  ["4165550134,12", "(416) 555-0134 ext. 12", "tel:+14165550134,12"],
  ["416-555-0134 poste 12", "(416) 555-0134 ext. 12", "tel:+14165550134,12"],
  ["\u202a(416) 555-0134\u202c", "(416) 555-0134", "tel:+14165550134"],
  ["+44 20 7946 0958", "+44 20 7946 0958", "tel:+442079460958"],
])("%s is stored as %s and dialled as %s", (text, stored, url) => {
  expect(parsePhone(text).data).toBe(stored);
  expect(getCallUrl(stored)).toBe(url);
});

test.each(["555-0134", "310-0134", "416 555 01345", "ask Claire"])("%s is refused", (text) => {
  expect(parsePhone(text).success).toBe(false);
});

test.each(["416 555 0134 (cell)", "416-555-0134 or 416-555-0199"])(
  "%s is refused for its words",
  (text) => {
    expect(parsePhone(text).error).toContain("no other words");
  },
);
