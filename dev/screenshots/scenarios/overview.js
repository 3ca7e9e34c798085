import { createSteps } from "../featureSteps.js";

const LONG_NAME = {
  firstName: "María Guadalupe",
  lastName: "de la Cruz-Ng Fernández-Villaseñor",
};

export default async ({ page, capture, signIn, setOffline, admin }) => {
  const { press, revealText, waitForText, openCase } = createSteps(page);
  const openOverview = async (name) => {
    await openCase(name);
    await waitForText("Vitals worksheet");
  };

  await admin.firestore.doc("cases/maria-guadalupe-de-la-cruz-ng").update({
    ...LONG_NAME,
    pacemaker: "unknown",
    embalmingPermission: "refused",
    embalmingDecidedBy: "Alejandro de la Cruz-Ng Fernández",
    infectionPrecautions: "C. difficile; gown and gloves for every transfer",
    serviceLocation: "Our Lady of Guadalupe Parish Church and Community Hall",
  });
  await signIn();

  await openOverview("Margaret");
  await capture("overview");
  await revealText("Who changed what, and when");
  await capture("overview-end");
  await press(/^History/);
  await page.getByText("Identity check").waitFor();
  await capture("history");
  await page.mouse.move(190, 500);
  await page.mouse.wheel(0, 9000);
  await page.getByText("Demographics").last().waitFor();
  await page.mouse.wheel(0, 9000);
  await capture("history-end");
  await press("Back");
  await press("Add Father’s name");
  await page.getByText("Marriage and parents").waitFor();
  await capture("overview-missing-item");
  await press("Informant’s address: same as…");
  await capture("overview-same-as");
  await press(/^Home address/, "radio");
  await press("Choose Informant’s name from the family");
  await capture("overview-choose-person");
  await press(/^Claire/, "radio");
  await press("Save");
  await page.getByText("Informant · Daughter").waitFor();
  await press("Back");

  await openOverview("Ruth");
  await capture("overview-first-call");
  await revealText("Next tasks");
  await capture("overview-certificate");
  await press(/^\d+ more$/);
  await capture("overview-certificate-all");
  await press(/^First call and care/);
  await page.getByText("Care alerts").waitFor();
  await capture("first-call");
  await press("Edit Care alerts");
  await capture("first-call-edit");
  await press("Close");
  await press("Back");
  await press("Back");

  for (const [name, state] of [
    ["Guadalupe", "long"],
    ["Vivian", "pre-need"],
    ["Raymond", "closed"],
  ]) {
    await openOverview(name);
    await capture(`overview-${state}`);
    await press("Back");
  }

  await admin.firestore.recursiveDelete(
    admin.firestore.collection("cases/doris-greene/auditEvents"),
  );
  await openOverview("Doris");
  await press(/^History/);
  await page.getByText("No changes recorded yet").waitFor();
  await capture("history-empty");
  await press("Back");
  await press("Back");

  await openOverview("Samuel");
  await setOffline(true);
  await press(/^History/);
  await page.getByText("History needs a connection").waitFor();
  await capture("history-offline");
};
