-- Exactly one row. A cursor is valid only in the epoch that issued it.
CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

ALTER TABLE users
    ADD COLUMN revision bigint NOT NULL DEFAULT 0,
    ADD COLUMN record_count bigint NOT NULL DEFAULT 0,
    ADD COLUMN photo_count bigint NOT NULL DEFAULT 0;

CREATE TYPE record_type AS ENUM (
    'stamp', 'album', 'wall', 'wallItem', 'scrapbook', 'page', 'pageElement', 'signature'
);

-- user_id has no foreign key, because a per-row check slows every push. Each writer holds the
-- user's row lock instead, and account deletion removes these rows under the same lock.
CREATE TABLE records (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted_at timestamptz,
    -- Set only for a stamp in Recently deleted.
    purge_at timestamptz,
    type record_type NOT NULL,
    photo_key text,
    -- JSON that the server has validated and never queries. The json type would parse it again.
    data text,
    PRIMARY KEY (user_id, id, type)
);
-- Every revision is positive, so this index has every row, but only a query that repeats the
-- predicate can use it. Without the predicate, the planner prefers it to the primary key for an
-- account that is newer than the statistics, and each lookup by id reads the whole account.
CREATE INDEX records_revision ON records (user_id, revision) WHERE revision > 0;
CREATE INDEX records_purge_at ON records (purge_at) WHERE purge_at IS NOT NULL;

-- Photos to remove from the media store. An upload adds its own row before it writes and removes
-- the row when it commits, so an interrupted upload leaves no orphan.
CREATE TABLE media_deletions (
    user_id uuid NOT NULL,
    photo_key text NOT NULL,
    due_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, photo_key)
);
CREATE INDEX media_deletions_due_at ON media_deletions (due_at);
