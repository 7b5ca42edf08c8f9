//! The queue of photos to delete. A row leaves the queue only after the store confirms, so
//! deletion survives store outages and restarts.

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::MediaStore;
use crate::account::LockedAccount;

const DELETION_BATCH_SIZE: i64 = 16;
const DELETION_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);

/// Why a photo is in the queue, which decides when it is due.
#[derive(Clone, Copy, PartialEq, Eq, Hash, sqlx::Type)]
#[sqlx(type_name = "deletion_reason", rename_all = "lowercase")]
pub enum DeletionReason {
    /// It was replaced, its stamp was purged or its account was deleted. This reason is final.
    Discarded,
    /// Its upload has not committed the key.
    Uncommitted,
    /// The restored database does not refer to it. It is linked again if its stamp returns.
    Unreferenced,
    /// The restored database does not refer to it, and the store lacks one of its renditions.
    Incomplete,
}

impl DeletionReason {
    fn get_retention(self) -> TimeDelta {
        match self {
            Self::Discarded => TimeDelta::zero(),
            Self::Uncommitted => TimeDelta::hours(1),
            // It may be the last copy, so wait for offline devices or a newer database backup.
            Self::Unreferenced | Self::Incomplete => TimeDelta::days(30),
        }
    }
}

/// Queues `photo_keys`. A queued key takes the new reason and due time, unless it is discarded.
pub async fn schedule_media_deletion(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    photo_keys: &[String],
    reason: DeletionReason,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if photo_keys.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO media_deletions AS queued (user_id, photo_key, reason, due_at)
         SELECT $1, unnest($2::text[]), $3, $4
         ON CONFLICT (user_id, photo_key) DO UPDATE SET reason = $3, due_at = $4
         WHERE queued.reason <> 'discarded'",
        user_id,
        photo_keys,
        reason as DeletionReason,
        now + reason.get_retention(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Queues `photo_keys` for immediate deletion.
pub async fn discard_photos(
    account: &mut LockedAccount,
    photo_keys: &[String],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (executor, reason) = (&mut *account.transaction, DeletionReason::Discarded);
    schedule_media_deletion(executor, account.user_id, photo_keys, reason, now).await
}

/// Discards the photos of `stamp_ids` that a restore left without a record.
pub async fn discard_unreferenced_photos(
    account: &mut LockedAccount,
    stamp_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if stamp_ids.is_empty() {
        return Ok(());
    }
    let photo_keys = sqlx::query_scalar!(
        "SELECT photo_key FROM media_deletions
         WHERE user_id = $1 AND reason IN ('unreferenced', 'incomplete')
           AND get_stamp_id(photo_key) = ANY($2)",
        account.user_id,
        stamp_ids,
    )
    .fetch_all(&mut *account.transaction)
    .await?;
    discard_photos(account, &photo_keys, now).await
}

/// Discards every photo of the account, including those queued for later.
pub async fn discard_account_photos(
    account: &mut LockedAccount,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let photo_keys = sqlx::query_scalar!(
        r#"SELECT photo_key AS "photo_key!" FROM records WHERE user_id = $1 AND photo_key IS NOT NULL
           UNION SELECT photo_key FROM media_deletions WHERE user_id = $1 AND reason <> 'discarded'"#,
        account.user_id,
    )
    .fetch_all(&mut *account.transaction)
    .await?;
    discard_photos(account, &photo_keys, now).await
}

/// Deletes the photos that are due. A failure postpones only that photo.
pub async fn delete_due_media(
    pool: &PgPool,
    media_store: &MediaStore,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    loop {
        let mut transaction = pool.begin().await?;
        // The row locks divide the queue between instances.
        let deletions = sqlx::query!(
            "SELECT user_id, photo_key FROM media_deletions WHERE due_at <= $1
             ORDER BY due_at LIMIT $2 FOR UPDATE SKIP LOCKED",
            now,
            DELETION_BATCH_SIZE,
        )
        .fetch_all(&mut *transaction)
        .await?;
        if deletions.is_empty() {
            return transaction.commit().await;
        }
        let requests = deletions
            .iter()
            .map(|row| media_store.delete_photo(row.user_id, &row.photo_key));
        for (row, result) in deletions.iter().zip(join_all(requests).await) {
            let query = match result {
                Ok(()) => sqlx::query!(
                    "DELETE FROM media_deletions WHERE user_id = $1 AND photo_key = $2",
                    row.user_id,
                    row.photo_key,
                ),
                Err(error) => {
                    tracing::warn!("cannot delete a photo; it stays queued: {error}");
                    // One rendition may be gone, so the photo can no longer be linked.
                    sqlx::query!(
                        "UPDATE media_deletions SET reason = 'discarded', due_at = $3
                         WHERE user_id = $1 AND photo_key = $2",
                        row.user_id,
                        row.photo_key,
                        now + DELETION_RETRY_DELAY,
                    )
                }
            };
            query.execute(&mut *transaction).await?;
        }
        transaction.commit().await?;
    }
}
