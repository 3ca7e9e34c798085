import { createRandom } from "./random";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(7) }));

test("returns the requested number of bytes from the system's generator", () => {
  expect(createRandom().getBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});
