use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::error::ApiError;
use crate::sync::publish_change;

/// A transaction that holds the user's row lock. Every write to an account's records uses one, so
/// revisions commit in ascending order and no write outlives the account. Dropping it rolls back.
pub struct LockedAccount {
    pub transaction: PgTransaction<'static>,
    pub user_id: Uuid,
    pub record_count: i64,
    pub photo_count: i64,
    revision: i64,
}

impl LockedAccount {
    /// Returns `None` if the account does not exist.
    pub async fn acquire(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Option<Self>> {
        let mut transaction = pool.begin().await?;
        let counters = sqlx::query!(
            "SELECT revision, record_count, photo_count FROM users WHERE id = $1 FOR NO KEY UPDATE",
            user_id,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        Ok(counters.map(|counters| Self {
            transaction,
            user_id,
            record_count: counters.record_count,
            photo_count: counters.photo_count,
            revision: counters.revision,
        }))
    }

    /// Fails with `Unauthorized` if the account was deleted after the request was authenticated.
    pub async fn acquire_for_request(pool: &PgPool, user_id: Uuid) -> Result<Self, ApiError> {
        Self::acquire(pool, user_id)
            .await?
            .ok_or(ApiError::Unauthorized)
    }

    pub fn allocate_revision(&mut self) -> i64 {
        self.revision += 1;
        self.revision
    }

    pub fn allocate_revisions(&mut self, revision_count: usize) -> Vec<i64> {
        (0..revision_count)
            .map(|_| self.allocate_revision())
            .collect()
    }

    /// Stores the counters, commits, and notifies the account's devices.
    pub async fn commit(mut self) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE users SET revision = $2, record_count = $3, photo_count = $4 WHERE id = $1",
            self.user_id,
            self.revision,
            self.record_count,
            self.photo_count,
        )
        .execute(&mut *self.transaction)
        .await?;
        publish_change(&mut self.transaction, self.user_id).await?;
        self.transaction.commit().await
    }
}
