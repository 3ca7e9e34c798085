import { vitalsRecord } from "../vitals.js";
import { findFieldConflicts, resolveFieldConflicts } from "./fieldConflicts.js";

const NAME = { firstName: "Margaret", middleName: null, lastName: "O’Neill", suffix: null };

const findConflicts = (document, changedFields, baseValues) =>
  findFieldConflicts(
    vitalsRecord,
    { version: 2, ...document },
    { baseVersion: 1, changedFields, baseValues },
  );

describe("findFieldConflicts", () => {
  test("two people making the same change do not conflict", () => {
    expect(findConflicts({ sex: "X" }, { sex: "X" }, { sex: null })).toEqual([]);
  });

  test("clearing a field that someone else changed conflicts", () => {
    expect(findConflicts({ sex: "X" }, { sex: null }, { sex: "Male" })).toHaveLength(1);
  });

  test("changes to different parts of a name conflict as one field", () => {
    const conflicts = findConflicts({ ...NAME, lastName: "O’Neil" }, { firstName: "Peggy" }, NAME);

    expect(conflicts).toMatchObject([
      {
        authorValues: { firstName: "Peggy", lastName: "O’Neill" },
        serverValues: { firstName: "Margaret", lastName: "O’Neil" },
      },
    ]);
  });

  test("without a base value, a newer version conflicts", () => {
    expect(findConflicts({ sex: "X" }, { sex: "Male" }, {})).toHaveLength(1);
  });
});

describe("resolveFieldConflicts", () => {
  const mutation = {
    changedFields: { firstName: "Peggy", sex: "Female" },
    baseValues: { ...NAME, sex: null },
  };
  const conflicts = findConflicts(
    { ...NAME, lastName: "O’Neil" },
    mutation.changedFields,
    mutation.baseValues,
  );

  test("keeping the author's name restores all of its parts, based on the server's", () => {
    expect(resolveFieldConflicts(mutation, conflicts, conflicts)).toMatchObject({
      changedFields: { firstName: "Peggy", lastName: "O’Neill" },
      baseValues: { lastName: "O’Neil" },
    });
  });

  test("keeping the server's name still sends the other fields", () => {
    expect(resolveFieldConflicts(mutation, conflicts, []).changedFields).toEqual({ sex: "Female" });
  });
});
