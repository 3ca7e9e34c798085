const VALID_KEY_PATTERN = /^[A-Za-z0-9._-]+$/;

const validateKey = (key) => {
  if (typeof key !== "string" || !VALID_KEY_PATTERN.test(key)) {
    throw new Error(`Secure store key "${key}" must match ${VALID_KEY_PATTERN}`);
  }
};

const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
};

/** Refuses the keys and values that expo-secure-store refuses. `storage` has the Web Storage API. */
export const createFakeSecureStore = (storage = createMemoryStorage()) => ({
  getItem: async (key) => {
    validateKey(key);
    return storage.getItem(key);
  },
  setItem: async (key, value) => {
    validateKey(key);
    if (typeof value !== "string") {
      throw new Error(`Secure store value for key "${key}" must be a string`);
    }
    storage.setItem(key, value);
  },
  deleteItem: async (key) => {
    validateKey(key);
    storage.removeItem(key);
  },
});
