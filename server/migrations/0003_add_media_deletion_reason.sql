-- The variants are documented on DeletionReason in src/media/deletion.rs.
CREATE TYPE deletion_reason AS ENUM ('discarded', 'uncommitted', 'unreferenced', 'incomplete');

ALTER TABLE media_deletions ADD COLUMN reason deletion_reason NOT NULL DEFAULT 'uncommitted';
-- A discarded photo is due at once, or one retry delay after a failure.
UPDATE media_deletions SET reason = 'discarded' WHERE due_at <= now() + interval '1 minute';

CREATE FUNCTION get_stamp_id(photo_key text) RETURNS uuid LANGUAGE sql IMMUTABLE
AS $$ SELECT split_part(photo_key, '_', 1)::uuid $$;

-- The unreferenced photos whose stamp is in the same account, is not purged and has no photo.
-- LIMIT 1 keeps the subquery one index lookup per photo, whatever the planner's statistics.
CREATE VIEW relinkable_photos AS
SELECT queued.user_id, stamp.id AS stamp_id, queued.photo_key, queued.due_at
FROM media_deletions AS queued,
LATERAL (
    SELECT id, photo_key, data FROM records
    WHERE user_id = queued.user_id AND id = get_stamp_id(queued.photo_key) AND type = 'stamp'
    LIMIT 1
) AS stamp
WHERE queued.reason = 'unreferenced' AND stamp.photo_key IS NULL AND stamp.data IS NOT NULL;
