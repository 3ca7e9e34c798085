import { randomUUID } from "node:crypto";

import { COMPLETE_CHECKLIST } from "./cremationChecklist.js";
import { HOUR_MS } from "./seeder.js";

const RING_CODE = "FH-00124";

// A step is `[hours after the case was opened, author, mutationType, changedFields]`. Its code is
// that of the decedent's tag unless it has one.

const listRemovalSteps = (placeOfDeath, cooler) => [
  [0.1, "luis", "assignTag", { kind: "decedent", location: placeOfDeath }],
  [0.3, "luis", "checkInTag", { location: "Transfer van" }],
  [0.9, "luis", "checkInTag", { location: cooler }],
];

const createMoveStep = (hours, location) => [hours, "priya", "checkInTag", { location }];

const createCremationStep = (hours) => [hours, "priya", "sendToCremation", COMPLETE_CHECKLIST];

const createRemainsStep = (hours, code, discNumber) => [
  hours,
  "priya",
  "receiveRemains",
  { code, discNumber, container: "Temporary container", location: "Urn room" },
];

const createReleaseStep = (hours, recipientName, recipientRelationship, fields) => [
  hours,
  "dana",
  "releaseTag",
  { recipientName, recipientRelationship, ...fields },
];

const HISTORIES = {
  "samuel-adeyemi": { code: "FH-00125", cooler: "Cooler B", steps: [] },
  "margaret-oneill": {
    code: "FH-00123",
    cooler: "Cooler A",
    steps: [
      [
        0.95,
        "luis",
        "assignTag",
        {
          code: RING_CODE,
          kind: "item",
          label: "Yellow metal ring, clear stone",
          location: "Cooler A",
        },
      ],
      [1.1, "luis", "checkInTag", { code: RING_CODE, location: "Office safe" }],
      [30, "priya", "verifyIdentity", { isMatch: true }],
    ],
  },
  "eleanor-kowalski": { code: "FH-00122", cooler: "Cooler A", steps: [] },
  "henri-belanger": {
    code: "FH-00121",
    cooler: "Cooler B",
    steps: [createMoveStep(94, "Preparation room")],
  },
  "walter-greene": { code: "FH-00120", cooler: "Cooler A", steps: [] },
  "maria-guadalupe-de-la-cruz-ng": {
    code: "FH-00119",
    cooler: "Cooler B",
    steps: [createMoveStep(50, "Preparation room"), createMoveStep(116, "Visitation room")],
  },
  "arthur-lindqvist": { code: "FH-00118", cooler: "Cooler B", steps: [] },
  "doris-greene": { code: "FH-00117", cooler: "Cooler B", steps: [] },
  "joanne-pruitt": { code: "FH-00115", cooler: "Cooler A", steps: [createCremationStep(212)] },
  "leonard-schwartz": {
    code: "FH-00110",
    cooler: "Cooler A",
    steps: [createCremationStep(100), createRemainsStep(125, "FH-00116", "20417")],
  },
  "beatrice-okafor": {
    code: "FH-00112",
    cooler: "Cooler B",
    steps: [
      createMoveStep(140, "Chapel"),
      createReleaseStep(145, "Tom Avery", "Hillside Cemetery"),
    ],
  },
  "raymond-dubois": {
    code: "FH-00104",
    cooler: "Cooler A",
    steps: [
      createCremationStep(96),
      createRemainsStep(120, "FH-00108", "20409"),
      createReleaseStep(170, "Annette Dubois", "Wife", { code: "FH-00108" }),
    ],
  },
};

const seedHistory = async (seeder, { id: caseId, orgId, openedAt, placeOfDeath }) => {
  const { code, cooler, steps } = HISTORIES[caseId];
  const allSteps = [...listRemovalSteps(placeOfDeath, cooler), ...steps];
  for (const [hours, authorId, mutationType, fields] of allSteps) {
    await seeder.apply(authorId, Math.round(openedAt + hours * HOUR_MS), {
      mutationType,
      orgId,
      caseId,
      documentId: randomUUID(),
      changedFields: { code, ...fields },
    });
  }
};

export const seedCustody = async (seeder, cases) => {
  for (const seedCase of cases.filter(({ id }) => id in HISTORIES)) {
    await seedHistory(seeder, seedCase);
  }
};
