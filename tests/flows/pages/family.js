import { screen, waitFor } from "@testing-library/react-native";
import { Timestamp } from "firebase-admin/firestore";

import { pressButton, pressText, typeText } from "../../support/app";
import { getAdmin } from "../../support/backend";
import { openCase } from "./caseDetail";

const REPLY_LABEL = "Reply to the family";

export const openFamily = async () => {
  await openCase();
  await pressButton("Family");
};

export const findReplyBox = () => screen.findByLabelText(REPLY_LABEL);

export const typeReply = (text) => typeText(REPLY_LABEL, text);

export const sendReply = async (text) => {
  await typeReply(text);
  await pressButton("Send");
  await waitFor(() => expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue(""));
};

export const openContacts = () => pressText("Details");

/** "Message 0" is the newest. */
export const addPastMessages = async ({ orgId, caseId }, messageCount, intervalMs = 60_000) => {
  const { firestore } = getAdmin();
  const batch = firestore.batch();
  for (let index = 0; index < messageCount; index += 1) {
    const sentAt = Timestamp.fromMillis(Date.UTC(2025, 0, 9) - index * intervalMs);
    // The emulator runs triggers one at a time, so 500 would stall the other tests. No trigger
    // matches this path, but the phone's collection-group queries do.
    batch.set(firestore.doc(`untriggered/${caseId}/messages/message-${index}`), {
      orgId,
      caseId,
      direction: "in",
      body: `Message ${index}`,
      state: "sent",
      sentAt,
      version: 1,
      updatedAt: sentAt,
    });
  }
  await batch.commit();
};
