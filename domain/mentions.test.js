import {
  applyTextChange,
  createMentionText,
  findMentionQuery,
  insertMention,
  matchMembers,
  splitMentionText,
} from "./mentions.js";

const createPlainText = (text) => ({ text, mentions: [] });
const createMention = (userId, start) => ({ userId, name: "Sam Lee", start });
const ASK_SAM = { text: "Ask @Sam Lee today", mentions: [createMention("sam", 4)] };

describe("findMentionQuery", () => {
  test.each([
    ["@", ""],
    ["Ask @sa", "sa"],
    ["Ask (@sam l", "sam l"],
    ["cc:@sa", "sa"],
    ["Thanks,@sa", "sa"],
    ["Line\n@o’n", "o’n"],
  ])("finds the query in %j", (text, expected) => {
    expect(findMentionQuery(createPlainText(text), text.length).text).toBe(expected);
  });

  test.each(["name@example.com", "name@", "Meet @ 3", "@sam\nnext", "No mention"])(
    "finds none in %j",
    (text) => {
      expect(findMentionQuery(createPlainText(text), text.length)).toBeNull();
    },
  );

  test("finds none after a finished mention", () => {
    expect(findMentionQuery(ASK_SAM, 13)).toBeNull();
  });
});

test.each([
  ["o'neill", "Claire O’Neill"],
  ["oneill", "Claire O’Neill"],
  ["belanger", "Henri Bélanger"],
  ["cruz", "Ana de la Cruz-Ng"],
  ["李", "Wei 李"],
])("matchMembers finds %j", (query, expected) => {
  const members = ["Claire O’Neill", "Henri Bélanger", "Ana de la Cruz-Ng", "Wei 李"].map(
    (displayName) => ({ displayName }),
  );
  expect(matchMembers(members, query)).toEqual([{ displayName: expected }]);
});

test("insertMention replaces the query at the cursor and keeps the text after it", () => {
  const value = createPlainText("Ask @s today");
  const member = { id: "sam", displayName: "Sam Lee" };

  expect(insertMention(value, findMentionQuery(value, 6), member)).toEqual({
    value: ASK_SAM,
    cursorIndex: 13,
  });
});

describe("applyTextChange", () => {
  test.each([
    ["before a mention moves it", "Please Ask @Sam Lee today", [createMention("sam", 11)]],
    ["after a mention leaves it", "Ask @Sam Lee, today", ASK_SAM.mentions],
    ["inside a mention makes it plain text", "Ask @Sam Le today", []],
  ])("a change %s", (_, text, mentions) => {
    expect(applyTextChange(ASK_SAM, text, 0).value).toEqual({ text, mentions });
  });

  test.each([
    [0, "second"],
    [9, "first"],
  ])("deleting the namesake at index %i keeps the other", (cursorIndex, userId) => {
    const value = {
      text: "@Sam Lee @Sam Lee ",
      mentions: [createMention("first", 0), createMention("second", 9)],
    };
    expect(applyTextChange(value, "@Sam Lee ", cursorIndex).value.mentions).toEqual([
      createMention(userId, 0),
    ]);
  });

  test("puts the cursor after the inserted text", () => {
    expect(applyTextChange(createPlainText("Ask today"), "Ask @today", 4).cursorIndex).toBe(5);
  });
});

test("createMentionText leaves out a mention that the text does not hold", () => {
  expect(createMentionText("Ask nobody", ASK_SAM.mentions).mentions).toEqual([]);
});

test("splitMentionText separates mentions from plain text", () => {
  expect(splitMentionText(ASK_SAM)).toEqual([
    { text: "Ask ", start: 0 },
    { text: "@Sam Lee", start: 4, userId: "sam" },
    { text: " today", start: 12 },
  ]);
});
