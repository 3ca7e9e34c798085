/** The steps that the feature scenarios share. A string names a control exactly. */
export const createSteps = (page) => {
  const press = (name, role = "button") =>
    page.getByRole(role, { name, exact: true }).last().click();
  const fill = (label, text) =>
    page.getByRole("textbox", { name: label, exact: true }).last().fill(text);
  const getText = (text) => page.getByText(text).filter({ visible: true }).last();

  return {
    press,
    fill,
    waitForText: (text) => getText(text).waitFor(),
    waitForRemoval: (text) => getText(text).waitFor({ state: "hidden" }),
    revealText: (text) => getText(text).scrollIntoViewIfNeeded(),
    openCase: async (name) => {
      await page.getByPlaceholder("Search name or case number").fill(name);
      await press(new RegExp(name));
      await page.getByRole("tab", { name: "Overview" }).waitFor();
    },
    // The scanner accepts a code on its second read.
    scanTag: async (code) => {
      await page.waitForFunction(() => globalThis.laurelDev.camera.isScannerMounted());
      await page.evaluate((data) => {
        const { camera } = globalThis.laurelDev;
        camera.emitRead(data);
        camera.emitRead(data);
      }, code);
    },
  };
};
