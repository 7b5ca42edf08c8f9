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

/// Queues `photo_keys`. A key that is already queued keeps the earlier due time.
pub async fn schedule_media_deletion(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    photo_keys: &[String],
    due_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    if photo_keys.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO media_deletions AS queued (user_id, photo_key, due_at)
         SELECT $1, unnest($2::text[]), $3
         ON CONFLICT (user_id, photo_key) DO UPDATE SET due_at = least(queued.due_at, $3)",
        user_id,
        photo_keys,
        due_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Queues every photo of the account for now, including those queued for later.
pub async fn schedule_account_media_deletion(
    account: &mut LockedAccount,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let photo_keys = sqlx::query_scalar!(
        r#"SELECT photo_key AS "photo_key!" FROM records WHERE user_id = $1 AND photo_key IS NOT NULL
           UNION SELECT photo_key FROM media_deletions WHERE user_id = $1 AND due_at > $2"#,
        account.user_id,
        now,
    )
    .fetch_all(&mut *account.transaction)
    .await?;
    schedule_media_deletion(&mut *account.transaction, account.user_id, &photo_keys, now).await
}

/// Deletes the photos that are due. A failure postpones that photo and leaves the rest running.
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
                    sqlx::query!(
                        "UPDATE media_deletions SET due_at = $3 WHERE user_id = $1 AND photo_key = $2",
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
