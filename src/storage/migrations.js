// A database's `user_version` is the number of migrations applied. Never edit a released
// migration; append a new one.

const CREATE_KEY_VALUES = "CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)";

export const DEVICE_MIGRATIONS = [CREATE_KEY_VALUES];

export const USER_MIGRATIONS = [
  `
  ${CREATE_KEY_VALUES};

  CREATE TABLE mutations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL,
    payload TEXT NOT NULL,
    result TEXT
  );

  CREATE TABLE documents (
    path TEXT PRIMARY KEY,
    collection TEXT NOT NULL,
    org_id TEXT,
    case_id TEXT,
    is_open INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    sort_at INTEGER,
    version INTEGER,
    server_data TEXT,
    pending_data TEXT,
    data TEXT AS (coalesce(pending_data, server_data))
  );
  CREATE INDEX documents_by_organisation ON documents (org_id, collection, is_open, sort_at);
  CREATE INDEX documents_by_case ON documents (case_id, collection, sort_at);
  CREATE INDEX documents_pending ON documents (path) WHERE pending_data IS NOT NULL;

  CREATE TABLE case_index (
    id TEXT PRIMARY KEY,
    org_id TEXT NOT NULL,
    status TEXT NOT NULL,
    case_type TEXT,
    last_name TEXT NOT NULL,
    first_name TEXT NOT NULL,
    sort_date TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    service_at INTEGER,
    is_awaiting_reply INTEGER NOT NULL,
    search_text TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX case_index_by_date ON case_index (org_id, status, sort_date, id, case_type, search_text);
  CREATE INDEX case_index_by_name ON case_index (org_id, status, last_name, first_name, id, case_type);
  CREATE INDEX case_index_by_update ON case_index (org_id, status, updated_at, id, case_type);
  CREATE INDEX case_index_by_service ON case_index (org_id, service_at) WHERE service_at IS NOT NULL;

  CREATE TABLE sync_markers (key TEXT PRIMARY KEY, org_id TEXT NOT NULL, value TEXT NOT NULL)
  `,
];
