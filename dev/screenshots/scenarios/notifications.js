export default async ({ page, capture, signIn, setOffline }) => {
  await signIn("dana");
  await page.getByText("Alder Creek Funeral Home").click();
  await page.getByRole("button", { name: "Not now" }).click();
  await page.getByRole("tab", { name: /Notifications/ }).click();
  await page.getByText("Review the new price list").waitFor();
  await capture("notifications-inbox");

  await page.getByRole("button", { name: "Mark all read" }).click();
  await page.getByText("Nothing unread").waitFor();
  await capture("notifications-read");

  await setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await capture("notifications-offline");
  await setOffline(false);

  await page.evaluate(() => globalThis.laurelDev.pushGateway.setPermissionGranted(false));
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Notifications/ }).click();
  await page.getByRole("switch", { name: "Tags" }).click();
  await capture("notifications-settings");
};
