// Append only: entry N upgrades a database from `PRAGMA user_version` N to N + 1.
// Data columns are nullable because a tombstone has no data. Tables have no foreign keys because
// sync can deliver a child before its parent.
const MIGRATIONS = [
  `
  CREATE TABLE stamps (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    day_date TEXT,
    captured_at TEXT,
    caption TEXT,
    album_id TEXT,
    postmark_city TEXT,
    crop_rect TEXT,
    month TEXT,
    search_text TEXT,
    photo_remote_key TEXT,
    photo_local_uri TEXT,
    thumbnail_local_uri TEXT
  );
  CREATE INDEX stamps_by_month ON stamps (month, captured_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX stamps_by_day ON stamps (day_date, captured_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX stamps_by_album ON stamps (album_id, month, captured_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX stamps_recently_deleted ON stamps (deleted_at)
    WHERE deleted_at IS NOT NULL AND day_date IS NOT NULL;

  CREATE TABLE albums (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    name TEXT,
    created_at TEXT,
    search_text TEXT
  );

  CREATE TABLE walls (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    name TEXT,
    created_at TEXT
  );

  CREATE TABLE wall_items (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    wall_id TEXT,
    stamp_id TEXT,
    x REAL,
    y REAL,
    rotation_deg REAL,
    z INTEGER
  );
  CREATE INDEX wall_items_by_wall ON wall_items (wall_id);
  CREATE INDEX wall_items_by_stamp ON wall_items (stamp_id);

  CREATE TABLE scrapbooks (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    title TEXT,
    created_at TEXT
  );

  CREATE TABLE pages (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    scrapbook_id TEXT,
    page_order INTEGER
  );
  CREATE INDEX pages_by_scrapbook ON pages (scrapbook_id);

  CREATE TABLE page_elements (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    page_id TEXT,
    kind TEXT,
    stamp_id TEXT,
    text TEXT,
    x REAL,
    y REAL,
    rotation_deg REAL,
    scale REAL,
    z INTEGER
  );
  CREATE INDEX page_elements_by_page ON page_elements (page_id);
  CREATE INDEX page_elements_by_stamp ON page_elements (stamp_id);

  CREATE TABLE signatures (
    id TEXT PRIMARY KEY NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    sync_state TEXT NOT NULL,
    strokes TEXT
  );
  `
];

export async function applyMigrations(connection) {
  const { user_version: schemaVersion } = await connection.getFirstAsync("PRAGMA user_version");
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `database schema version must be at most ${MIGRATIONS.length}, got ${schemaVersion}`
    );
  }
  for (let index = schemaVersion; index < MIGRATIONS.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1};`)
    );
  }
}
