use actix_web::{get, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::cursor::Cursor;
use super::record::SyncRecord;
use super::repository::list_records_after;
use super::validation::check_range;
use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

const DEFAULT_RECORDS_PER_PULL: u32 = 500;
const MAX_RECORDS_PER_PULL: u32 = 1000;

#[derive(Deserialize, IntoParams)]
struct PullQuery {
    /// The cursor of the previous pull. Omit it to pull from the start.
    #[param(value_type = Option<String>)]
    since: Option<Cursor>,
    #[param(default = 500, minimum = 1, maximum = 1000)]
    limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PullResponse {
    records: Vec<SyncRecord>,
    cursor: String,
    has_more: bool,
}

/// Returns the records that changed after the cursor, oldest change first.
///
/// Safe to retry.
#[utoipa::path(tag = "sync", params(PullQuery), responses(
    (status = 200, description = "One page of changes", body = PullResponse),
    (status = 400, description = "`invalid_request`", body = ErrorResponse),
    (status = 410, description = "`cursor_expired`: pull again without `since`", body = ErrorResponse),
))]
#[get("/sync/records")]
pub async fn pull_records(
    state: web::Data<AppState>,
    session: Session,
    query: web::Query<PullQuery>,
) -> Result<web::Json<PullResponse>, ApiError> {
    let limit = query.limit.unwrap_or(DEFAULT_RECORDS_PER_PULL);
    check_range("limit", limit, 1..=MAX_RECORDS_PER_PULL).map_err(ApiError::InvalidRequest)?;
    let latest = sqlx::query_as!(
        Cursor,
        "SELECT epoch, revision FROM sync_epoch, users WHERE users.id = $1",
        session.user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let since = query.since.unwrap_or(Cursor {
        revision: 0,
        ..latest
    });
    // A revision above the latest means that the database was restored without a rotation.
    if since.epoch != latest.epoch || since.revision > latest.revision {
        return Err(ApiError::CursorExpired);
    }

    let records = if since.revision < latest.revision {
        list_records_after(&state.pool, session.user_id, since.revision, limit).await?
    } else {
        Vec::new()
    };
    // Records are never removed, so the latest revision always belongs to one of them.
    let revision = records
        .last()
        .map_or(latest.revision, |record| record.revision);
    Ok(web::Json(PullResponse {
        records: records
            .into_iter()
            .map(SyncRecord::try_from)
            .collect::<Result<_, _>>()?,
        cursor: Cursor { revision, ..latest }.to_string(),
        has_more: revision < latest.revision,
    }))
}
