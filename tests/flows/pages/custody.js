import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton, selectTab, typeText } from "../../support/app";
import { openCase } from "./caseDetail";

export const readFrames = async ({ adapters: { camera } }, frames) => {
  await waitFor(() => expect(camera.isScannerMounted()).toBe(true));
  for (const data of frames) await act(async () => void camera.emitRead(data));
};

/** Holds a tag in front of the camera, which reads it on consecutive frames. */
export const scanTag = (phone, code) => readFrames(phone, [code, code, code, code]);

export const submitTypedCode = async (code) => {
  await typeText("Tag code", code);
  await pressButton("Find tag");
};

/** Opens Scan once the phone holds the decedent's tag. */
export const openScanWithTags = async (name = "Margaret O’Neill") => {
  await selectTab("Scan");
  await pressButton("In our care");
  await screen.findByRole("button", { name: new RegExp(`^${name}`) });
  await pressButton("Back");
};

export const openTracking = async (name) => {
  await openCase(name);
  await selectTab("Tracking");
};

export const assignScannedTag = async (name) => {
  await pressButton("Assign to case");
  await pressButton(new RegExp(`^${name}`));
  await screen.findByRole("radio", { name: "Mercy Hospice", checked: true });
  await pressButton("Assign tag");
  await screen.findByText(/^Tag .* assigned$/);
};

export const checkInAt = async (location) => {
  await pressButton(location, "radio");
  await pressButton(`Check in at ${location}`);
  await screen.findByText(`Checked in at ${location}`);
};

export const waitForTag = (trackedCase, expectedFields, code) =>
  waitFor(async () => expect(await trackedCase.readTag(code)).toMatchObject(expectedFields));
