/** Returns the JSON value stored under `key`, or null. */
export const readValue = async (executor, key) => {
  const [row] = await executor.all("SELECT value FROM key_values WHERE key = ?", [key]);
  return row ? JSON.parse(row.value) : null;
};

export const writeValue = (executor, key, value) =>
  executor.run("REPLACE INTO key_values (key, value) VALUES (?, ?)", [key, JSON.stringify(value)]);

export const deleteValue = (executor, key) =>
  executor.run("DELETE FROM key_values WHERE key = ?", [key]);
