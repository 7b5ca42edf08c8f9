use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use crate::account::LockedAccount;
use crate::media::{discard_photos, discard_unreferenced_photos};

pub const RECENTLY_DELETED_RETENTION: TimeDelta = TimeDelta::days(30);
const PURGE_DELAY_AFTER_RESTORE: TimeDelta = TimeDelta::days(7);

/// Purges the stamps whose retention in Recently deleted has expired. `updatedAt` stays unchanged, so the
/// purged copy wins its tie on every device and loses to any later edit.
pub async fn purge_deleted_stamps(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM records WHERE purge_at <= $1",
        now
    )
    .fetch_all(pool)
    .await?;
    for user_id in user_ids {
        if let Some(account) = LockedAccount::acquire(pool, user_id).await? {
            purge_account_stamps(account, now).await?;
        }
    }
    Ok(())
}

/// After a database restore, gives devices time to push the stamps that left Recently deleted since
/// the backup. A purge before that would delete their photos.
pub async fn postpone_purges(account: &mut LockedAccount, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE records SET purge_at = $2 WHERE user_id = $1 AND purge_at < $2",
        account.user_id,
        now + PURGE_DELAY_AFTER_RESTORE,
    )
    .execute(&mut *account.transaction)
    .await?;
    Ok(())
}

async fn purge_account_stamps(mut account: LockedAccount, now: DateTime<Utc>) -> sqlx::Result<()> {
    // Read again under the lock: a push or another instance may have changed these stamps.
    let stamps = sqlx::query!(
        "SELECT id, photo_key FROM records WHERE user_id = $1 AND purge_at <= $2",
        account.user_id,
        now,
    )
    .fetch_all(&mut *account.transaction)
    .await?;
    let stamp_ids: Vec<_> = stamps.iter().map(|stamp| stamp.id).collect();
    let revisions = account.allocate_revisions(stamps.len());
    let photo_keys: Vec<_> = stamps
        .into_iter()
        .filter_map(|stamp| stamp.photo_key)
        .collect();
    sqlx::query!(
        "UPDATE records
         SET data = NULL, photo_key = NULL, purge_at = NULL, revision = purged.revision
         FROM unnest($2::uuid[], $3::bigint[]) AS purged (id, revision)
         WHERE user_id = $1 AND records.id = purged.id AND type = 'stamp'",
        account.user_id,
        &stamp_ids,
        &revisions,
    )
    .execute(&mut *account.transaction)
    .await?;
    account.photo_count -= photo_keys.len() as i64;
    discard_photos(&mut account, &photo_keys, now).await?;
    discard_unreferenced_photos(&mut account, &stamp_ids, now).await?;
    account.commit().await
}
