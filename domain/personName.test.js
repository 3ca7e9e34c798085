import { formatPersonName, getInitials } from "./personName.js";

test("a name without a first name is the last name", () => {
  expect(formatPersonName({ firstName: null, lastName: "O’Neill" })).toBe("O’Neill");
});

test.each([
  ["Margaret Anne O’Neill", "MO"],
  ["Walter Greene Jr.", "WG"],
  ["émile", "É"],
  ["𠮷田", "𠮷"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
