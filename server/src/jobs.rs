//! Background jobs. Each is idempotent and safe to run on several instances at once.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use crate::media::delete_due_media;
use crate::state::AppState;
use crate::sync::{purge_deleted_stamps, relink_photos};

const JOB_INTERVAL: Duration = Duration::from_secs(60);
/// An expired sign-in code stays this long, so that its owner is told that it expired.
const EXPIRED_CODE_RETENTION: TimeDelta = TimeDelta::hours(1);

/// Runs the jobs at startup and then once a minute, until it is dropped.
pub async fn schedule_jobs(state: &AppState) {
    let mut interval = tokio::time::interval(JOB_INTERVAL);
    interval.set_missed_tick_behavior(tokio::time::MissedTickBehavior::Delay);
    loop {
        tokio::select! {
            _ = interval.tick() => run_jobs(state).await,
            () = state.media_deletion_signal.notified() => run_media_deletion(state).await,
        }
    }
}

/// Runs every job once. A failure is logged, and the next run repeats the work.
pub async fn run_jobs(state: &AppState) {
    let now = state.clock.now();
    state.change_hub.remove_unused_channels();
    log_failure(
        "delete_expired_rows",
        delete_expired_rows(&state.pool, now).await,
    );
    log_failure(
        "purge_deleted_stamps",
        purge_deleted_stamps(&state.pool, now).await,
    );
    log_failure("relink_photos", relink_photos(&state.pool, now).await);
    run_media_deletion(state).await;
}

async fn run_media_deletion(state: &AppState) {
    let result = delete_due_media(&state.pool, &state.media_store, state.clock.now()).await;
    log_failure("delete_due_media", result);
}

async fn delete_expired_rows(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    let code_cutoff = now - EXPIRED_CODE_RETENTION;
    for query in [
        sqlx::query!(
            "DELETE FROM login_codes WHERE expires_at <= $1",
            code_cutoff
        ),
        sqlx::query!(
            "DELETE FROM authorization_codes WHERE expires_at <= $1",
            now
        ),
        sqlx::query!("DELETE FROM rate_limit_windows WHERE expires_at <= $1", now),
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= $1", now),
    ] {
        query.execute(pool).await?;
    }
    Ok(())
}

fn log_failure(job_name: &str, result: sqlx::Result<()>) {
    if let Err(error) = result {
        tracing::error!(job = job_name, "job failed: {error}");
    }
}
