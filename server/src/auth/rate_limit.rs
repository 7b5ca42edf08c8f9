use chrono::TimeDelta;

use crate::error::ApiError;
use crate::state::AppState;

/// At most `max_count` events per subject in a window that starts at the subject's first event.
/// The counters are PostgreSQL rows, so the limit holds across instances.
pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Counts one event, or fails with `RateLimited` when the window is full.
    pub async fn consume(&self, state: &AppState, subject: &str) -> Result<(), ApiError> {
        let now = state.clock.now();
        let subject_digest = state.secret_keys.compute_digest(self.name, subject);
        let upsert = sqlx::query!(
            "INSERT INTO rate_limit_windows AS stored (subject_digest, event_count, expires_at)
             VALUES ($1, 1, $2)
             ON CONFLICT (subject_digest) DO UPDATE SET
                 event_count = CASE WHEN stored.expires_at > $3 THEN stored.event_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN stored.expires_at > $3 THEN stored.expires_at ELSE $2 END
             WHERE stored.expires_at <= $3 OR stored.event_count < $4",
            subject_digest,
            now + self.window,
            now,
            self.max_count,
        )
        .execute(&state.pool)
        .await?;
        if upsert.rows_affected() == 1 {
            return Ok(());
        }

        let expires_at = sqlx::query_scalar!(
            "SELECT expires_at FROM rate_limit_windows WHERE subject_digest = $1",
            subject_digest,
        )
        .fetch_optional(&state.pool)
        .await?;
        Err(ApiError::RateLimited {
            retry_after_seconds: (expires_at.unwrap_or(now) - now).num_seconds().max(1),
        })
    }

    /// Subtracts one event. Counting first and refunding later keeps concurrent requests from
    /// passing the limit together.
    pub async fn refund(&self, state: &AppState, subject: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limit_windows SET event_count = event_count - 1
             WHERE subject_digest = $1 AND event_count > 0",
            state.secret_keys.compute_digest(self.name, subject),
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}
