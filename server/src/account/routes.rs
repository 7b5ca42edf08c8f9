use actix_web::{HttpResponse, delete, get, patch, web};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{LockedAccount, User, find_user};
use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::media::discard_account_photos;
use crate::state::AppState;
use crate::sync::publish_change;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_account)
        .service(delete_account);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountUpdate {
    location_postmark: Option<bool>,
    onboarding_done: Option<bool>,
}

/// Returns the signed-in user.
#[utoipa::path(tag = "account", responses((status = 200, description = "The user", body = User)))]
#[get("/account")]
async fn get_account(
    state: web::Data<AppState>,
    session: Session,
) -> Result<web::Json<User>, ApiError> {
    Ok(web::Json(find_user(&state.pool, session.user_id).await?))
}

/// Changes the given fields and keeps the others.
///
/// Safe to retry.
#[utoipa::path(tag = "account", responses(
    (status = 200, description = "The updated user", body = User),
    (status = 400, description = "`invalid_request`", body = ErrorResponse),
))]
#[patch("/account")]
async fn update_account(
    state: web::Data<AppState>,
    session: Session,
    body: web::Json<AccountUpdate>,
) -> Result<web::Json<User>, ApiError> {
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE users SET
             location_postmark = coalesce($2, location_postmark),
             onboarding_done = coalesce($3, onboarding_done)
         WHERE id = $1 AND (location_postmark <> $2 OR onboarding_done <> $3)",
        session.user_id,
        body.location_postmark,
        body.onboarding_done,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() > 0 {
        publish_change(&mut transaction, session.user_id).await?;
    }
    transaction.commit().await?;
    Ok(web::Json(find_user(&state.pool, session.user_id).await?))
}

/// Deletes the account with its records, photos, sessions and membership.
///
/// The photos become unreachable at once, and a job removes them from the media store. A retry
/// after a success answers 401.
#[utoipa::path(tag = "account", responses((status = 204, description = "The account is deleted")))]
#[delete("/account")]
async fn delete_account(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let mut account = LockedAccount::acquire_for_request(&state.pool, session.user_id).await?;
    discard_account_photos(&mut account, state.clock.now()).await?;
    sqlx::query!("DELETE FROM records WHERE user_id = $1", session.user_id)
        .execute(&mut *account.transaction)
        .await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", session.user_id)
        .execute(&mut *account.transaction)
        .await?;
    account.commit().await?;
    state.media_deletion_signal.notify_one();
    Ok(HttpResponse::NoContent().finish())
}
