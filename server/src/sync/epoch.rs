//! Recovery after PostgreSQL or the media store was restored from a backup.

use std::collections::{BTreeSet, HashSet};

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::changes::publish_change_to_all_accounts;
use crate::account::LockedAccount;
use crate::media::{
    MediaStore, PhotoListing, delete_due_media, get_stamp_id, schedule_media_deletion,
};

/// A photo that the restored database does not know may be the last copy, so the operator has
/// this long to restore a newer backup.
const UNREFERENCED_PHOTO_RETENTION: TimeDelta = TimeDelta::days(30);

#[derive(Default)]
pub struct RotationReport {
    pub missing_photo_count: usize,
    pub unreferenced_photo_count: usize,
}

/// Makes the photo keys agree with the media store, then expires every cursor so that devices
/// send back what the server lacks. Safe to run again.
pub async fn rotate_sync_epoch(
    pool: &PgPool,
    media_store: &MediaStore,
    now: DateTime<Utc>,
) -> anyhow::Result<RotationReport> {
    let mut user_ids = BTreeSet::from_iter(media_store.list_user_ids().await?);
    user_ids.extend(
        sqlx::query_scalar!("SELECT id FROM users")
            .fetch_all(pool)
            .await?,
    );

    let mut report = RotationReport::default();
    for user_id in user_ids {
        // Lock before listing, so that no upload commits a key that the listing lacks.
        let mut account = LockedAccount::acquire(pool, user_id).await?;
        if let Some(account) = &mut account {
            // The listing of a large account can outlast the connection's timeout.
            sqlx::query("SET LOCAL idle_in_transaction_session_timeout = 0")
                .execute(&mut *account.transaction)
                .await?;
        }
        let listing = media_store.list_photos(user_id).await?;
        if let Some(account) = account {
            reconcile_account(account, listing, now, &mut report).await?;
        } else {
            let photo_keys = Vec::from_iter(listing.all_keys);
            let due_at = now + UNREFERENCED_PHOTO_RETENTION;
            schedule_media_deletion(pool, user_id, &photo_keys, due_at).await?;
            report.unreferenced_photo_count += photo_keys.len();
        }
    }

    let mut transaction = pool.begin().await?;
    sqlx::query!("UPDATE sync_epoch SET epoch = gen_random_uuid()")
        .execute(&mut *transaction)
        .await?;
    publish_change_to_all_accounts(&mut transaction).await?;
    transaction.commit().await?;

    delete_due_media(pool, media_store, now).await?;
    Ok(report)
}

async fn reconcile_account(
    mut account: LockedAccount,
    listing: PhotoListing,
    now: DateTime<Utc>,
    report: &mut RotationReport,
) -> sqlx::Result<()> {
    let user_id = account.user_id;
    let complete_keys = Vec::from_iter(listing.complete_keys);
    let cleared = sqlx::query!(
        "UPDATE records SET photo_key = NULL
         WHERE user_id = $1 AND photo_key IS NOT NULL AND photo_key <> ALL($2)",
        user_id,
        &complete_keys,
    )
    .execute(&mut *account.transaction)
    .await?;
    report.missing_photo_count += cleared.rows_affected() as usize;

    let stamps = sqlx::query!(
        r#"SELECT id, photo_key, data IS NULL AS "is_purged!"
           FROM records WHERE user_id = $1 AND type = 'stamp'"#,
        user_id,
    )
    .fetch_all(&mut *account.transaction)
    .await?;
    let purged_stamps = stamps.iter().filter(|stamp| stamp.is_purged);
    let purged_ids: HashSet<Uuid> = purged_stamps.map(|stamp| stamp.id).collect();
    let referenced_keys: HashSet<String> = stamps
        .into_iter()
        .filter_map(|stamp| stamp.photo_key)
        .collect();
    account.photo_count = referenced_keys.len() as i64;

    let (purged_keys, unknown_keys): (Vec<String>, Vec<String>) = listing
        .all_keys
        .difference(&referenced_keys)
        .cloned()
        .partition(|key| get_stamp_id(key).is_some_and(|id| purged_ids.contains(&id)));
    report.unreferenced_photo_count += purged_keys.len() + unknown_keys.len();
    let retention_end = now + UNREFERENCED_PHOTO_RETENTION;
    for (photo_keys, due_at) in [(purged_keys, now), (unknown_keys, retention_end)] {
        schedule_media_deletion(&mut *account.transaction, user_id, &photo_keys, due_at).await?;
    }
    account.commit().await
}
