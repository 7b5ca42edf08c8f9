use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, HttpResponse, delete, post, web};
use anyhow::Context;
use chrono::TimeDelta;
use futures_util::future::LocalBoxFuture;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiError;
use crate::state::AppState;
use crate::sync::publish_change;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    sid: Uuid,
    exp: i64,
}

/// A signed-in device. As an extractor, it requires a bearer token whose session row exists.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

impl Session {
    pub async fn create(state: &AppState, user_id: Uuid) -> sqlx::Result<Self> {
        let id = sqlx::query_scalar!(
            "INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id",
            user_id,
            state.clock.now() + SESSION_LIFETIME,
        )
        .fetch_one(&state.pool)
        .await?;
        Ok(Self { id, user_id })
    }

    /// Reads the session that `token` names. The caller must also call `require_active`.
    pub fn decode_token(state: &AppState, token: &str) -> Result<Self, ApiError> {
        let claims: Claims = state
            .secret_keys
            .verify_token(token)
            .ok_or(ApiError::Unauthorized)?;
        Ok(Self {
            id: claims.sid,
            user_id: claims.sub,
        })
    }

    /// Fails with `Unauthorized` if the session has expired or was revoked.
    pub async fn require_active(self, state: &AppState) -> Result<Self, ApiError> {
        sqlx::query_scalar!(
            "SELECT id FROM sessions WHERE id = $1 AND user_id = $2 AND expires_at > $3",
            self.id,
            self.user_id,
            state.clock.now(),
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::Unauthorized)?;
        Ok(self)
    }

    /// Extends the session to its full lifetime and returns a token that expires with it.
    pub async fn issue_token(self, state: &AppState) -> Result<String, ApiError> {
        let expires_at = sqlx::query_scalar!(
            "UPDATE sessions SET expires_at = $2 WHERE id = $1 RETURNING expires_at",
            self.id,
            state.clock.now() + SESSION_LIFETIME,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ApiError::Unauthorized)?;
        Ok(state.secret_keys.sign_token(&Claims {
            sub: self.user_id,
            sid: self.id,
            exp: expires_at.timestamp(),
        })?)
    }
}

impl FromRequest for Session {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let state: &web::Data<AppState> =
                request.app_data().context("AppState is not registered")?;
            let token = get_bearer_token(&request).ok_or(ApiError::Unauthorized)?;
            Self::decode_token(state, token)?
                .require_active(state)
                .await
        })
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}

#[derive(Serialize, ToSchema)]
struct RefreshResponse {
    token: String,
}

/// Returns a token for the same session that lasts another 90 days.
///
/// Safe to retry: earlier tokens stay valid until they expire.
#[utoipa::path(tag = "auth", responses(
    (status = 200, description = "The new token", body = RefreshResponse),
))]
#[post("/auth/refresh")]
pub async fn refresh_session(
    state: web::Data<AppState>,
    session: Session,
) -> Result<web::Json<RefreshResponse>, ApiError> {
    let token = session.issue_token(&state).await?;
    Ok(web::Json(RefreshResponse { token }))
}

/// Revokes the session, with all of its tokens and WebSockets.
///
/// A retry after a success answers 401.
#[utoipa::path(tag = "auth", responses((status = 204, description = "The session is revoked")))]
#[delete("/auth/session")]
pub async fn revoke_session(
    state: web::Data<AppState>,
    session: Session,
) -> Result<HttpResponse, ApiError> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&mut *transaction)
        .await?;
    publish_change(&mut transaction, session.user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
