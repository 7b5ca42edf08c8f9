use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::EmailAddress;
use crate::error::ApiError;
use crate::time::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    /// The trimmed, lowercased email address.
    auth_subject: String,
    created_at: Timestamp,
    location_postmark: bool,
    onboarding_done: bool,
    /// Changes when the server is restored from a backup, which can revert the settings.
    sync_epoch: Uuid,
}

/// Fails with `Unauthorized` if the account was deleted after the request was authenticated.
pub async fn find_user(pool: &PgPool, user_id: Uuid) -> Result<User, ApiError> {
    sqlx::query_as!(
        User,
        "SELECT id, email AS auth_subject, created_at, location_postmark, onboarding_done,
                epoch AS sync_epoch
         FROM users, sync_epoch WHERE id = $1",
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)
}

pub async fn find_or_create_user(
    pool: &PgPool,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> Result<User, ApiError> {
    // DO NOTHING would return no row for an existing address.
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, created_at) VALUES ($1, $2)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id",
        email.as_str(),
        now,
    )
    .fetch_one(pool)
    .await?;
    find_user(pool, user_id).await
}
