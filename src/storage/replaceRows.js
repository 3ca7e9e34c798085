/** Writes any number of rows in one statement, since each call to SQLite crosses to native code. */
export const replaceRows = async (transaction, table, rows) => {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const selections = columns.map((_, index) => `value ->> ${index}`);
  await transaction.run(
    `REPLACE INTO ${table} (${columns.join(", ")})
     SELECT ${selections.join(", ")} FROM json_each(?)`,
    [JSON.stringify(rows.map(Object.values))],
  );
};
