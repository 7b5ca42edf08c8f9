use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::product::{ProductId, TRIAL_DAYS};
use crate::account::LockedAccount;
use crate::auth::EmailAddress;
use crate::error::ApiError;
use crate::time::Timestamp;

pub struct Membership {
    pub product_id: ProductId,
    pub is_trial: bool,
    pub has_used_trial: bool,
    pub expires_at: DateTime<Utc>,
}

pub async fn find_membership(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<Membership>> {
    sqlx::query_as!(
        Membership,
        r#"SELECT product_id AS "product_id: ProductId", is_trial, has_used_trial, expires_at
           FROM memberships WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

/// Fails with `PaymentRequired` if the trial was used, or if it would replace a paid period.
pub async fn start_trial(
    pool: &PgPool,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Membership, ApiError> {
    let mut account = LockedAccount::acquire_for_request(pool, user_id).await?;
    let current = find_membership(&mut *account.transaction, user_id).await?;
    if current.is_some_and(|current| current.has_used_trial || current.expires_at > now) {
        return Err(ApiError::PaymentRequired);
    }
    let membership = Membership {
        product_id: ProductId::Yearly,
        is_trial: true,
        has_used_trial: true,
        expires_at: now + TimeDelta::days(TRIAL_DAYS),
    };
    commit_membership(account, &membership).await?;
    Ok(membership)
}

/// Adds `period_count` paid periods after any time that remains, and returns the new expiry.
pub async fn grant_membership(
    pool: &PgPool,
    email: &EmailAddress,
    product_id: ProductId,
    period_count: u32,
    now: DateTime<Utc>,
) -> anyhow::Result<Timestamp> {
    let describe_missing_account = || format!("no account has the address {}", email.as_str());
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email.as_str())
        .fetch_optional(pool)
        .await?
        .with_context(describe_missing_account)?;
    let mut account = LockedAccount::acquire(pool, user_id)
        .await?
        .with_context(describe_missing_account)?;
    let current = find_membership(&mut *account.transaction, user_id).await?;
    let start = current
        .as_ref()
        .map_or(now, |current| current.expires_at.max(now));
    let membership = Membership {
        product_id,
        is_trial: false,
        has_used_trial: current.is_some_and(|current| current.has_used_trial),
        expires_at: product_id.add_periods(start, period_count),
    };
    commit_membership(account, &membership).await?;
    Ok(membership.expires_at.into())
}

async fn commit_membership(
    mut account: LockedAccount,
    membership: &Membership,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO memberships (user_id, product_id, is_trial, has_used_trial, expires_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id) DO UPDATE
         SET product_id = $2, is_trial = $3, has_used_trial = $4, expires_at = $5",
        account.user_id,
        membership.product_id as ProductId,
        membership.is_trial,
        membership.has_used_trial,
        membership.expires_at,
    )
    .execute(&mut *account.transaction)
    .await?;
    account.commit().await
}
