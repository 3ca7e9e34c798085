import { normalizeSearchText } from "./searchText.js";

test.each([
  ["O’Neill", "o'neill"],
  ["O’Neill", "oneill"],
  ["O'Neill", "O’NEILL"],
  ["O′Neill", "oneill"],
  ["Bé\u00adlanger", "belanger"],
  ["Bélanger", "belanger"],
  ["Be\u0301langer", "bélanger"],
  ["de la Cruz-Ng", "cruz"],
  ["de la Cruz-Ng", "cruz ng"],
  ["李", "李"],
  ["Søren Łukasz", "soren lukasz"],
  ["Nguyễn Đức", "nguyen duc"],
  ["St. Pierre", " st  pierre "],
  ["2027-0014", "2027-0014"],
])("%s is found by %s", (name, query) => {
  expect(normalizeSearchText(name)).toContain(normalizeSearchText(query));
});

test.each(["%", "<b>", "=1+1", "_", "李"])("%s stays text", (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
