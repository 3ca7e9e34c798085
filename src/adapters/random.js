import { getRandomValues, randomUUID } from "expo-crypto";

export const createRandom = () => ({
  createId: () => randomUUID(),
  // Not getRandomBytes, which falls back to Math.random in some development builds.
  getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
});
