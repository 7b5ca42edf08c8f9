//! The SQL of push and pull.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::purge::RECENTLY_DELETED_RETENTION;
use super::record::{Record, RecordKey, RecordType};
use crate::account::LockedAccount;
use crate::time::Timestamp;

pub async fn find_records(
    account: &mut LockedAccount,
    keys: &[RecordKey],
) -> sqlx::Result<Vec<Record>> {
    // LIMIT 1 keeps the subquery one index lookup per key. As a plain join, the planner can scan
    // the whole account when its statistics predate a large first sync.
    sqlx::query_as!(
        Record,
        r#"SELECT stored.type AS "record_type: RecordType", stored.id,
                  stored.updated_at AS "updated_at: Timestamp",
                  stored.deleted_at AS "deleted_at: Timestamp",
                  stored.data, stored.photo_key, stored.revision
           FROM unnest($2::record_type[], $3::uuid[]) AS pushed (type, id),
           LATERAL (
               SELECT * FROM records
               WHERE user_id = $1 AND id = pushed.id AND type = pushed.type LIMIT 1
           ) AS stored"#,
        account.user_id,
        collect_column(keys, |key| key.record_type) as _,
        collect_column(keys, |key| key.id) as _,
    )
    .fetch_all(&mut *account.transaction)
    .await
}

/// Writes `records`, whose keys must be distinct, in one statement. `is_stored` returns whether a
/// key already has a row.
pub async fn upsert_records(
    account: &mut LockedAccount,
    records: &[&Record],
    is_stored: impl Fn(RecordKey) -> bool,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let purge_at = now + RECENTLY_DELETED_RETENTION;
    // New rows skip ON CONFLICT, which costs an index lookup and a WAL record for each.
    sqlx::query!(
        "WITH pushed (type, id, revision, updated_at, deleted_at, purge_at, photo_key, data) AS (
             SELECT unnest($2::record_type[]), unnest($3::uuid[]), unnest($4::bigint[]),
                    unnest($5::timestamptz[]), unnest($6::timestamptz[]),
                    unnest($7::timestamptz[]), unnest($8::text[]), unnest($9::text[]),
                    unnest($10::boolean[]) AS is_stored
         ), inserted AS (
             INSERT INTO records
                 (user_id, type, id, revision, updated_at, deleted_at, purge_at, photo_key, data)
             SELECT $1, type, id, revision, updated_at, deleted_at, purge_at, photo_key, data
             FROM pushed WHERE NOT is_stored
         )
         INSERT INTO records
             (user_id, type, id, revision, updated_at, deleted_at, purge_at, photo_key, data)
         SELECT $1, type, id, revision, updated_at, deleted_at, purge_at, photo_key, data
         FROM pushed WHERE is_stored
         ON CONFLICT (user_id, id, type) DO UPDATE SET
             revision = excluded.revision, updated_at = excluded.updated_at,
             deleted_at = excluded.deleted_at, purge_at = excluded.purge_at,
             photo_key = excluded.photo_key, data = excluded.data",
        account.user_id,
        collect_column(records, |record| record.record_type) as _,
        collect_column(records, |record| record.id) as _,
        collect_column(records, |record| record.revision) as _,
        collect_column(records, |record| record.updated_at) as _,
        collect_column(records, |record| record.deleted_at) as _,
        collect_column(records, |record| record
            .is_recently_deleted()
            .then_some(purge_at)) as _,
        collect_column(records, |record| record.photo_key.as_deref()) as _,
        collect_column(records, |record| record.data.as_deref()) as _,
        collect_column(records, |record| is_stored(record.get_key())) as _,
    )
    .execute(&mut *account.transaction)
    .await?;
    Ok(())
}

/// Returns the first `limit` records after `revision`, in revision order.
pub async fn list_records_after(
    pool: &PgPool,
    user_id: Uuid,
    revision: i64,
    limit: u32,
) -> sqlx::Result<Vec<Record>> {
    // `revision > 0` is the predicate of the records_revision index.
    sqlx::query_as!(
        Record,
        r#"SELECT type AS "record_type: RecordType", id, updated_at AS "updated_at: Timestamp",
                  deleted_at AS "deleted_at: Timestamp", data, photo_key, revision
           FROM records WHERE user_id = $1 AND revision > $2 AND revision > 0
           ORDER BY revision LIMIT $3"#,
        user_id,
        revision,
        i64::from(limit),
    )
    .fetch_all(pool)
    .await
}

fn collect_column<'a, Row, Value>(
    rows: &'a [Row],
    get_value: impl Fn(&'a Row) -> Value,
) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
