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
                  stored.data::text, stored.photo_key, stored.revision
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

/// Writes `records`, whose keys must be distinct, in one statement.
pub async fn upsert_records(
    account: &mut LockedAccount,
    records: &[&Record],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let purge_at = now + RECENTLY_DELETED_RETENTION;
    sqlx::query!(
        "INSERT INTO records
             (user_id, type, id, revision, updated_at, deleted_at, purge_at, photo_key, data)
         SELECT $1, type, id, revision, updated_at, deleted_at, purge_at, photo_key, data::json
         FROM unnest(
             $2::record_type[], $3::uuid[], $4::bigint[], $5::timestamptz[], $6::timestamptz[],
             $7::timestamptz[], $8::text[], $9::text[]
         ) AS pushed (type, id, revision, updated_at, deleted_at, purge_at, photo_key, data)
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
                  deleted_at AS "deleted_at: Timestamp", data::text, photo_key, revision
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
