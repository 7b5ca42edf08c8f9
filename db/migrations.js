/** Returns trigger SQL that adds `difference` to the count of `row` ("OLD" or "NEW") if it is live. */
function buildCountUpdate(row, difference) {
  return `
    INSERT INTO stamps_per_month
    SELECT ${row}.month, IFNULL(${row}.album_id, ''), ${difference}
    WHERE ${row}.deleted_at IS NULL AND ${row}.month IS NOT NULL
    ON CONFLICT (month, album_id) DO UPDATE SET stamp_count = stamp_count + excluded.stamp_count;`;
}

// Append only: entry N upgrades a database from `PRAGMA user_version` N to N + 1.
// Data columns are nullable because a tombstone has no data. Tables have no foreign keys because
// sync can deliver a child before its parent.
export const MIGRATIONS = [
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
    thumbnail_local_uri TEXT,
    stored_updated_at INTEGER, -- The version that the server is known to hold.
    erased_updated_at INTEGER -- The purged version whose files have been erased.
  );
  CREATE INDEX stamps_by_month ON stamps (month, captured_at, id) WHERE deleted_at IS NULL;
  -- The last two columns let search scan this index without reading the table.
  CREATE INDEX stamps_by_day ON stamps (day_date, captured_at, id, album_id, search_text)
    WHERE deleted_at IS NULL;
  CREATE INDEX stamps_by_album ON stamps (album_id, month, captured_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX stamps_recently_deleted ON stamps (deleted_at)
    WHERE deleted_at IS NOT NULL AND day_date IS NOT NULL;

  -- Live stamp counts, kept by triggers so that no screen counts the whole diary. album_id is ''
  -- for no album. The name contains "stamps", so queries on it refresh after a write to stamps.
  CREATE TABLE stamps_per_month (
    month TEXT NOT NULL,
    album_id TEXT NOT NULL,
    stamp_count INTEGER NOT NULL,
    PRIMARY KEY (month, album_id)
  ) WITHOUT ROWID;
  CREATE TRIGGER count_inserted_stamp AFTER INSERT ON stamps
  BEGIN ${buildCountUpdate("NEW", 1)} END;
  CREATE TRIGGER count_updated_stamp AFTER UPDATE OF month, album_id, deleted_at ON stamps
  BEGIN ${buildCountUpdate("OLD", -1)} ${buildCountUpdate("NEW", 1)} END;
  CREATE TRIGGER count_deleted_stamp AFTER DELETE ON stamps
  BEGIN ${buildCountUpdate("OLD", -1)} END;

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

  CREATE TABLE sync_checkpoint (
    full_pull_id TEXT,
    page_count INTEGER NOT NULL,
    is_full_pull_complete INTEGER NOT NULL,
    is_first_sync INTEGER NOT NULL
  );
  INSERT INTO sync_checkpoint VALUES (NULL, 0, FALSE, TRUE);

  -- Each of these indexes holds only outstanding sync work, so an idle run reads no rows.
  CREATE INDEX stamps_unsynced ON stamps (id) WHERE sync_state != 'synced';
  CREATE INDEX albums_unsynced ON albums (id) WHERE sync_state != 'synced';
  CREATE INDEX walls_unsynced ON walls (id) WHERE sync_state != 'synced';
  CREATE INDEX wall_items_unsynced ON wall_items (id) WHERE sync_state != 'synced';
  CREATE INDEX scrapbooks_unsynced ON scrapbooks (id) WHERE sync_state != 'synced';
  CREATE INDEX pages_unsynced ON pages (id) WHERE sync_state != 'synced';
  CREATE INDEX page_elements_unsynced ON page_elements (id) WHERE sync_state != 'synced';
  CREATE INDEX signatures_unsynced ON signatures (id) WHERE sync_state != 'synced';
  CREATE INDEX stamps_to_upload ON stamps (day_date, captured_at)
    WHERE photo_remote_key IS NULL AND photo_local_uri IS NOT NULL AND day_date IS NOT NULL;
  CREATE INDEX stamps_without_thumbnail ON stamps (day_date, captured_at)
    WHERE photo_remote_key IS NOT NULL AND thumbnail_local_uri IS NULL AND day_date IS NOT NULL;
  CREATE INDEX stamps_without_photo ON stamps (day_date, captured_at)
    WHERE photo_remote_key IS NOT NULL AND photo_local_uri IS NULL AND day_date IS NOT NULL;
  CREATE INDEX stamps_without_any_copy ON stamps (id)
    WHERE photo_remote_key IS NULL AND photo_local_uri IS NULL AND day_date IS NOT NULL;
  CREATE INDEX stamps_to_erase ON stamps (id)
    WHERE day_date IS NULL AND erased_updated_at IS NOT updated_at;
  `,
  "CREATE TABLE uncommitted_photos (stamp_id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID"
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
