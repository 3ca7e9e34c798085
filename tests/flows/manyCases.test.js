import { fireEvent, screen } from "@testing-library/react-native";
import { onSnapshot } from "firebase/firestore";

import { launchSignedIn, pressText, typeText } from "../support/app";
import { createTeam } from "../support/mutations";

jest.mock("firebase/firestore", () => {
  const firestore = jest.requireActual("firebase/firestore");
  return { ...firestore, onSnapshot: jest.fn(firestore.onSnapshot) };
});

const CASE_COUNT = 30;
const TEST_TIMEOUT_MS = 180_000;

test(
  "30 cases open in a row on a hung connection, and start no listener",
  async () => {
    const { director } = await createTeam();
    const lastNames = Array.from({ length: CASE_COUNT }, (_, index) => `Name${100 + index}`);
    await director.apply(
      ...lastNames.map((lastName) => ({
        mutationType: "createCase",
        caseId: `${director.id}-${lastName}`,
        changedFields: { caseType: "burial", lastName },
      })),
    );
    const phone = await launchSignedIn(director);
    await screen.findByLabelText("Sync: Everything is synced");
    const listenerCount = onSnapshot.mock.calls.length;
    phone.network.hang();

    for (const lastName of lastNames) {
      await typeText("Search name or case number", lastName);
      await pressText(lastName);
      await screen.findByText("Overview");
      fireEvent.press(screen.getByLabelText("Back"));
    }

    expect(onSnapshot).toHaveBeenCalledTimes(listenerCount);
  },
  TEST_TIMEOUT_MS,
);
