import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, ScrollView, TextInput, View } from "react-native";

import { demographicsRecord } from "../../../domain/demographics";
import { intakeRecord } from "../../../domain/intake";
import { vitalsRecord } from "../../../domain/vitals";
import { createFormHarness } from "../../../tests/support/formHarness";
import { useRecordContext } from "../../hooks/useRecordContext";
import { useRecordForm } from "../../hooks/useRecordForm";
import RecordFields from "./RecordFields";
import RecordFormPage, { REVEAL_MARGIN } from "./RecordFormPage";

const VITALS = {
  firstName: "Margaret",
  middleName: "Anne",
  lastName: "O’Neill",
  placeOfDeath: "Home",
};
const RESTORED_NOTICE = "Your unsaved changes were restored.";

let harness;
let onSave;

beforeEach(async () => {
  harness = await createFormHarness();
  onSave = jest.fn(async () => {});
  jest.clearAllMocks();
});

afterEach(() => harness.close());

const Form = ({ record = vitalsRecord, values = VITALS, focusField, ...fieldsProps }) => {
  const form = useRecordForm({
    record,
    values,
    draftKey: "test",
    context: useRecordContext(),
    onSave,
  });
  return (
    <RecordFormPage form={form} focusField={focusField}>
      <RecordFields form={form} {...fieldsProps} />
    </RecordFormPage>
  );
};

// The database runs queries in order, so this one follows the form's draft reads and writes.
const waitForDatabase = () => act(() => harness.session.database.all("SELECT 1"));

const openForm = async (props, organisation) => {
  render(<Form {...props} />, { wrapper: harness.createWrapper(organisation) });
  await waitForDatabase();
};

const reopenForm = (props, organisation) => {
  screen.unmount();
  return openForm(props, organisation);
};

const enterText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const leaveField = (label) => act(async () => fireEvent(screen.getByLabelText(label), "blur"));
const pressControl = (role, name) =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
const pressButton = (name) => pressControl("button", name);

const saveForm = async () => {
  await pressButton("Save");
  await waitFor(() => expect(screen.getByRole("button", { name: "Save" })).toBeEnabled());
};

const getSavedChange = () => onSave.mock.lastCall[0];
const getFocusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1)?.props["aria-label"];

const holdSave = () => {
  let finishSave;
  const promise = new Promise((resolve) => (finishSave = resolve));
  onSave.mockReturnValueOnce(promise);
  return () => act(async () => finishSave());
};

describe("saving", () => {
  test("only fields that differ are saved, and a cleared one is null", async () => {
    await openForm();
    await enterText("First name", " Margaret ");
    await enterText("Middle name", "");
    await saveForm();

    expect(getSavedChange()).toEqual({
      changedFields: { middleName: null },
      baseValues: { firstName: "Margaret", middleName: "Anne", lastName: "O’Neill", suffix: null },
      values: { ...VITALS, middleName: null },
    });
  });

  test("a failed save is shown, keeps the text and can be retried", async () => {
    onSave.mockRejectedValueOnce(new Error("SQLITE_FULL"));
    await openForm();
    await enterText("Place of death", "Mercy Hospice");
    await saveForm();
    expect(screen.getByText("Not saved")).toBeOnTheScreen();

    await saveForm();
    expect(onSave).toHaveBeenCalledTimes(2);
    expect(getSavedChange().changedFields).toEqual({ placeOfDeath: "Mercy Hospice" });
  });

  test("taps during and just after a save do not save again", async () => {
    const finishSave = holdSave();
    await openForm();
    await enterText("Place of death", "Mercy Hospice");
    await pressButton("Save");
    await pressButton("Save");
    await waitFor(() => expect(onSave).toHaveBeenCalled());
    await finishSave();
    await saveForm();

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test("a field normalised by losing focus during a save does not allow a second save", async () => {
    const finishSave = holdSave();
    await openForm();
    await enterText("Date of birth", "3/12/1941");
    await pressButton("Save");
    await waitFor(() => expect(onSave).toHaveBeenCalled());
    await leaveField("Date of birth");
    await finishSave();
    await saveForm();

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test("text typed during a save is kept, based on the saved value", async () => {
    const finishSave = holdSave();
    await openForm();
    await enterText("Place of death", "Mercy");
    await pressButton("Save");
    await waitFor(() => expect(onSave).toHaveBeenCalled());
    await enterText("Place of death", "Mercy Hospice");
    await finishSave();
    await saveForm();

    expect(getSavedChange()).toMatchObject({
      changedFields: { placeOfDeath: "Mercy Hospice" },
      baseValues: { placeOfDeath: "Mercy" },
    });
  });
});

describe("errors", () => {
  test("an untouched required field blocks the save", async () => {
    await openForm({ values: {} });
    await saveForm();

    expect(screen.getByText("Last name is required")).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  test("the first error is scrolled to, focused and announced last", async () => {
    View.prototype.measureLayout.mockImplementationOnce((_, onMeasure) => onMeasure(0, 420));
    await openForm();
    await enterText("SSN", "000-00-0000");
    await enterText("Date of birth", "1987-02-29");
    await saveForm();

    expect(screen.getAllByRole("alert")).toHaveLength(2);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 420 - REVEAL_MARGIN });
    expect(getFocusedLabel()).toBe("Date of birth");
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        "Date of birth: February 29, 1987 does not exist",
      ),
    );
  });

  test("an error leaves when the other field of its rule is corrected", async () => {
    await openForm({}, { country: "CA" });
    await pressButton("ID type");
    await pressControl("radio", "Passport");
    await saveForm();
    expect(screen.getByText("Required with an ID type")).toBeOnTheScreen();

    await pressButton("ID type");
    await pressButton("Clear");
    expect(screen.queryByText("Required with an ID type")).toBeNull();
  });

  test("the error of a field that is not shown appears above Save, until it is corrected", async () => {
    await openForm();
    await enterText("SSN", "1");
    screen.rerender(<Form sectionIds={["name"]} />);
    await saveForm();
    expect(screen.getByText(/^SSN: Enter the 9 digits/)).toBeOnTheScreen();

    screen.rerender(<Form />);
    await enterText("SSN", "536 90 4399");
    await saveForm();
    expect(getSavedChange().changedFields).toEqual({ govIdNumber: "536904399" });
  });
});

describe("a coworker's edit", () => {
  test("shows in an untouched field and does not overwrite typed text", async () => {
    await openForm();
    await enterText("Place of death", "Mercy Hospice");
    screen.rerender(
      <Form values={{ ...VITALS, firstName: "Maggie", placeOfDeath: "Mercy General" }} />,
    );

    expect(screen.getByLabelText("First name")).toHaveDisplayValue("Maggie");
    expect(screen.getByLabelText("Place of death")).toHaveDisplayValue("Mercy Hospice");
  });

  test("does not become the base of a field that was already being edited", async () => {
    await openForm();
    await enterText("First name", "Peggy");
    screen.rerender(<Form values={{ ...VITALS, firstName: "Maggie", middleName: "Ann" }} />);
    await enterText("Middle name", "Annie");
    await saveForm();

    expect(getSavedChange().baseValues).toMatchObject({ firstName: "Margaret", middleName: "Ann" });
  });

  test("shows in a field that was changed back and left", async () => {
    await openForm();
    await enterText("Place of death", "Hospice");
    await enterText("Place of death", "Home");
    await leaveField("Place of death");
    screen.rerender(<Form values={{ ...VITALS, placeOfDeath: "Mercy General" }} />);

    expect(screen.getByLabelText("Place of death")).toHaveDisplayValue("Mercy General");
  });
});

describe("drafts", () => {
  beforeEach(async () => {
    await openForm();
    await enterText("Place of death", "Mercy Hospice");
  });

  test("a draft is restored with a notice and its original base", async () => {
    await reopenForm({ values: { ...VITALS, placeOfDeath: "Mercy General" } });
    expect(screen.getByText(RESTORED_NOTICE)).toBeOnTheScreen();

    await saveForm();
    expect(getSavedChange()).toMatchObject({
      changedFields: { placeOfDeath: "Mercy Hospice" },
      baseValues: { placeOfDeath: "Home" },
    });
  });

  test("Discard returns to the stored values for good", async () => {
    await reopenForm();
    await pressButton("Discard");
    expect(screen.getByLabelText("Place of death")).toHaveDisplayValue("Home");

    await reopenForm();
    expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
  });

  test("a save removes the draft", async () => {
    await saveForm();
    await reopenForm();
    expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
  });

  test("a save that closes the screen removes the draft", async () => {
    const finishSave = holdSave();
    await pressButton("Save");
    await waitFor(() => expect(onSave).toHaveBeenCalled());
    screen.unmount();
    await finishSave();
    await openForm();
    expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
  });

  test("a draft stays in its organisation", async () => {
    await reopenForm({}, { id: "org-2" });
    expect(screen.getByLabelText("Place of death")).toHaveDisplayValue("Home");
  });

  test("a draft that cannot be written is reported", async () => {
    await harness.session.database.run("PRAGMA query_only = ON");
    await enterText("Place of death", "Mercy");
    expect(await screen.findByText(/could not keep a draft/)).toBeOnTheScreen();
  });
});

describe("inputs", () => {
  test("a keystroke re-renders one field", async () => {
    const renderInput = jest.fn(({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ));
    await openForm({
      renderInputs: { firstName: renderInput, lastName: renderInput, dod: renderInput },
    });
    renderInput.mockClear();
    await enterText("First name", "M");

    expect(renderInput.mock.calls.map(([{ label }]) => label)).toEqual(["First name"]);
  });

  test("the return key moves to the next field", async () => {
    await openForm();
    fireEvent(screen.getByLabelText("First name"), "submitEditing");
    expect(getFocusedLabel()).toBe("Middle name");
  });

  test("the form opens at the named field", async () => {
    await openForm({ focusField: "countyOfDeath" });
    await waitFor(() => expect(getFocusedLabel()).toBe("County of death"));
  });

  test("a typed date is echoed, then replaced, with the month spelled", async () => {
    await openForm();
    await enterText("Date of birth", "3/12/1941");
    expect(screen.getByText("March 12, 1941")).toBeOnTheScreen();

    await leaveField("Date of birth");
    expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue("March 12, 1941");
  });

  test("a picked date shows the age", async () => {
    await openForm({ values: { ...VITALS, dob: "1941-03-12" } });
    await pressButton("Pick Date of death");
    await enterText("Picker date", "2024-01-08");
    await pressButton("Confirm");
    expect(screen.getByText("Aged 82")).toBeOnTheScreen();
  });

  test("a date and a time are saved as an instant in the organisation's time zone", async () => {
    await openForm({ record: intakeRecord, values: {} });
    await enterText("Given or refused on", "Jan 9, 2024");
    await enterText("Time", "11:30 pm");
    await saveForm();
    expect(getSavedChange().changedFields).toEqual({
      embalmingDecidedAt: Date.parse("2024-01-10T07:30Z"),
    });
  });

  test("a stored SSN is masked until its input is focused", async () => {
    await openForm({ values: { ...VITALS, govIdNumber: "536904399" } });
    expect(screen.getByLabelText("SSN")).toHaveDisplayValue("•••-••-4399");

    fireEvent(screen.getByLabelText("SSN"), "focus");
    expect(screen.getByLabelText("SSN")).toHaveDisplayValue("536-90-4399");
  });

  test("an ancestry that the organisation removed stays beside a new one", async () => {
    await openForm({ record: demographicsRecord, values: { ancestries: ["Welsh"] } });
    await pressButton("Ancestries");
    await pressControl("checkbox", "Irish");
    await pressButton("Done");
    await saveForm();
    expect(getSavedChange().changedFields).toEqual({ ancestries: ["Welsh", "Irish"] });
  });

  test("Same as copies another address of the form", async () => {
    await openForm({ record: demographicsRecord, values: {} });
    await enterText("Home address: Street", "12 Alder Street");
    await pressButton("Informant’s address: same as…");
    await pressControl("radio", /Home address/);
    expect(screen.getByLabelText("Informant’s address: Street")).toHaveDisplayValue(
      "12 Alder Street",
    );
  });

  test("choosing a person fills their name and relationship", async () => {
    await openForm({
      record: demographicsRecord,
      values: {},
      people: [{ name: "Claire O’Neill", relationship: "Daughter" }],
    });
    await pressButton("Choose Informant’s name from the family");
    await pressControl("radio", /Claire O’Neill/);
    await saveForm();
    expect(getSavedChange().changedFields).toEqual({
      informantName: "Claire O’Neill",
      informantRelationship: "Daughter",
    });
  });
});
