//! Links the photos that are newer than a restored database to their stamps, once devices have
//! pushed those stamps again. This is a job so that a push needs no extra query.

use chrono::{DateTime, Utc};
use sqlx::PgPool;

use crate::account::LockedAccount;

pub async fn relink_photos(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let user_ids = sqlx::query_scalar!(
        r#"SELECT DISTINCT user_id AS "user_id!" FROM relinkable_photos WHERE due_at > $1"#,
        now,
    )
    .fetch_all(pool)
    .await?;
    for user_id in user_ids {
        if let Some(mut account) = LockedAccount::acquire(pool, user_id).await? {
            relink_account_photos(&mut account, now).await?;
            account.commit().await?;
        }
    }
    Ok(())
}

/// Takes one photo per stamp out of the deletion queue, and returns how many it linked. As after an
/// upload, each stamp takes a new revision and keeps its `updatedAt`.
pub async fn relink_account_photos(
    account: &mut LockedAccount,
    now: DateTime<Utc>,
) -> sqlx::Result<usize> {
    // The deletion job may already have removed the objects of a photo that is due.
    let photo_keys = sqlx::query_scalar!(
        "DELETE FROM media_deletions WHERE user_id = $1 AND photo_key = ANY(ARRAY(
             SELECT min(photo_key) FROM relinkable_photos
             WHERE user_id = $1 AND due_at > $2 GROUP BY stamp_id
         ))
         RETURNING photo_key",
        account.user_id,
        now,
    )
    .fetch_all(&mut *account.transaction)
    .await?;
    let revisions = account.allocate_revisions(photo_keys.len());
    sqlx::query!(
        "UPDATE records SET photo_key = linked.photo_key, revision = linked.revision
         FROM unnest($2::text[], $3::bigint[]) AS linked (photo_key, revision)
         WHERE user_id = $1 AND id = get_stamp_id(linked.photo_key) AND type = 'stamp'",
        account.user_id,
        &photo_keys,
        &revisions,
    )
    .execute(&mut *account.transaction)
    .await?;
    account.photo_count += photo_keys.len() as i64;
    Ok(photo_keys.len())
}
