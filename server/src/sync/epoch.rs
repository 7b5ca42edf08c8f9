//! Recovery after PostgreSQL or the media store was restored from a backup.

use std::collections::{BTreeSet, HashMap, HashSet};

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::changes::publish_change_to_all_accounts;
use super::purge::postpone_purges;
use super::relink::relink_account_photos;
use crate::account::LockedAccount;
use crate::media::{
    DeletionReason, MediaStore, PhotoListing, delete_due_media, get_stamp_id,
    schedule_media_deletion,
};

#[derive(Default)]
pub struct RotationReport {
    pub missing_photo_count: usize,
    pub unreferenced_photo_count: usize,
    /// The unreferenced photos whose stamps the database holds.
    pub relinked_photo_count: usize,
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
            let reason = DeletionReason::Unreferenced;
            schedule_media_deletion(pool, user_id, &photo_keys, reason, now).await?;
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
    report.missing_photo_count += clear_missing_photo_keys(&mut account, &listing).await?;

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

    let mut keys_by_reason: HashMap<DeletionReason, Vec<String>> = HashMap::new();
    for key in listing.all_keys.difference(&referenced_keys) {
        let reason = if get_stamp_id(key).is_some_and(|id| purged_ids.contains(&id)) {
            DeletionReason::Discarded
        } else if listing.complete_keys.contains(key) {
            DeletionReason::Unreferenced
        } else {
            DeletionReason::Incomplete
        };
        keys_by_reason.entry(reason).or_default().push(key.clone());
    }
    for (reason, keys) in keys_by_reason {
        schedule_media_deletion(&mut *account.transaction, user_id, &keys, reason, now).await?;
        report.unreferenced_photo_count += keys.len();
    }
    report.relinked_photo_count += relink_account_photos(&mut account, now).await?;
    postpone_purges(&mut account, now).await?;
    account.commit().await
}

/// Clears each key whose photo lacks a rendition, so that a device uploads it. Returns their count.
async fn clear_missing_photo_keys(
    account: &mut LockedAccount,
    listing: &PhotoListing,
) -> sqlx::Result<usize> {
    let complete_keys = Vec::from_iter(listing.complete_keys.iter().cloned());
    let update = sqlx::query!(
        "UPDATE records SET photo_key = NULL
         WHERE user_id = $1 AND photo_key IS NOT NULL AND photo_key <> ALL($2)",
        account.user_id,
        &complete_keys,
    )
    .execute(&mut *account.transaction)
    .await?;
    Ok(update.rows_affected() as usize)
}
