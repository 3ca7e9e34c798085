import { screen, waitFor } from "@testing-library/react-native";

import { fillDisk, freeDisk } from "../faults/support/disk";
import { createPhone, pressButton, submitSignInForm, typeText } from "../support/app";
import { createTeam } from "../support/mutations";
import { openCase, openVitalsForm, readServerRecord, submitRecordForm } from "./pages/caseDetail";

const CAUSE_OF_DEATH = "Heart failure. ".repeat(130).trim();

let caseId, connection;

// The page limit belongs to a connection, so the test needs the app's own.
const captureUserConnection = (database) => ({
  ...database,
  open: async (name, keyHex) => {
    const openedConnection = await database.open(name, keyHex);
    if (name.startsWith("user-")) connection = openedConnection;
    return openedConnection;
  },
});

beforeEach(async () => {
  const team = await createTeam();
  caseId = await team.director.createCase();
  const phone = await createPhone();
  phone.adapters.database = captureUserConnection(phone.adapters.database);
  phone.launch();
  await submitSignInForm(team.director);
  await pressButton("Not now");
  await openCase();
  await openVitalsForm();
});

test("a save on a full disk says so, keeps the text, and works once there is space", async () => {
  // VACUUM fails while the app is in a transaction.
  await waitFor(() => fillDisk(connection));
  await typeText("Cause of death", CAUSE_OF_DEATH);

  await pressButton("Save");

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Cause of death")).toHaveDisplayValue(CAUSE_OF_DEATH);

  await freeDisk(connection);
  await submitRecordForm();

  await waitFor(async () =>
    expect(await readServerRecord(caseId, "vitals")).toMatchObject({
      causeOfDeath: CAUSE_OF_DEATH,
    }),
  );
});
