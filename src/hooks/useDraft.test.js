import { act, renderHook, waitFor } from "@testing-library/react-native";

import { createFormHarness } from "../../tests/support/formHarness";
import { useDraft } from "./useDraft";

let harness;

beforeEach(async () => {
  harness = await createFormHarness();
});

afterEach(() => harness.close());

const openDraft = async (key) => {
  const hook = renderHook(useDraft, { initialProps: key, wrapper: harness.createWrapper() });
  await waitFor(() => expect(hook.result.current.isLoaded).toBe(true));
  return hook;
};

test("unsent text is restored", async () => {
  const first = await openDraft("note/1");
  await act(() => first.result.current.setValue("Call Claire"));

  const second = await openDraft("note/1");
  expect(second.result.current).toMatchObject({ value: "Call Claire", isRestored: true });
});

test("cleared text is not restored", async () => {
  const first = await openDraft("note/1");
  await act(() => first.result.current.setValue("Call Claire"));
  await act(() => first.result.current.clearDraft());

  const second = await openDraft("note/1");
  expect(second.result.current).toMatchObject({ value: "", isRestored: false });
});

test("text does not carry over to another key", async () => {
  const { result, rerender } = await openDraft("note/1");
  await act(() => result.current.setValue("Call Claire"));

  rerender("note/2");
  await waitFor(() => expect(result.current.isLoaded).toBe(true));
  expect(result.current.value).toBe("");
});
