import { getEmailUrl, sortContacts } from "./contact.js";

test("the informant comes first, then the others in the order added", () => {
  const contacts = [
    { name: "Bridget", createdAt: 3 },
    { name: "Claire", createdAt: 2, isInformant: true },
    { name: "Sean", createdAt: 1 },
  ];

  expect(sortContacts(contacts).map(({ name }) => name)).toEqual(["Claire", "Sean", "Bridget"]);
});

test("a stored email address cannot add a recipient", () => {
  expect(getEmailUrl("a@example.com?cc=b@example.com")).toBe(
    "mailto:a@example.com%3Fcc%3Db%40example.com",
  );
});
