// `database` is anything with `all` and `run`: a session's database or an adapter's connection.

const DEFAULT_MAX_PAGE_COUNT = 4_294_967_294;

/** Afterwards a write that needs a new page fails with SQLITE_FULL, as on a full disk. */
export const fillDisk = async (database) => {
  await database.run("VACUUM");
  // SQLite raises a lower limit to the file's current page count.
  await database.all("PRAGMA max_page_count = 1");
};

export const freeDisk = (database) =>
  database.all(`PRAGMA max_page_count = ${DEFAULT_MAX_PAGE_COUNT}`);
