//! The authorization code grant (RFC 6749) with PKCE (RFC 7636). It carries the session from the
//! sign-in page to the app without a token in any URL.

use actix_web::error::InternalError;
use actix_web::{HttpResponse, post, web};
use aws_lc_rs::digest;
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Session;
use crate::account::{User, find_user};
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

pub const CLIENT_ID: &str = "stamplet";
const AUTHORIZATION_CODE_LIFETIME: TimeDelta = TimeDelta::seconds(60);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuthorizationRequest {
    pub redirect_uri: String,
    pub code_challenge: String,
}

impl AuthorizationRequest {
    pub fn validate(&self, state: &AppState) -> Result<(), String> {
        if !state.redirect_uris.contains(&self.redirect_uri) {
            return Err("redirect_uri is not in AUTH_REDIRECT_URIS".to_owned());
        }
        let challenge = BASE64_URL_SAFE_NO_PAD.decode(&self.code_challenge);
        if !challenge.is_ok_and(|bytes| bytes.len() == digest::SHA256_OUTPUT_LEN) {
            return Err("code_challenge must be a base64url SHA-256 digest".to_owned());
        }
        Ok(())
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuthorizationResponse {
    authorization_code: String,
}

#[derive(Deserialize, ToSchema)]
struct TokenRequest {
    grant_type: String,
    client_id: String,
    code: String,
    redirect_uri: String,
    code_verifier: String,
}

#[derive(Serialize, ToSchema)]
struct TokenResponse {
    access_token: String,
    token_type: &'static str,
    user: User,
}

/// An error in the form of RFC 6749, section 5.2.
#[derive(Serialize, ToSchema)]
struct TokenErrorResponse {
    error: &'static str,
    error_description: &'static str,
}

/// Creates an authorization code for the caller's session: single use, valid for 60 seconds.
///
/// Safe to retry.
#[utoipa::path(tag = "auth", responses(
    (status = 200, description = "The code to redirect with", body = AuthorizationResponse),
    (status = 400, description = "`invalid_request`", body = ErrorResponse),
))]
#[post("/auth/authorize")]
pub async fn create_authorization_code(
    state: web::Data<AppState>,
    session: Session,
    body: web::Json<AuthorizationRequest>,
) -> Result<web::Json<AuthorizationResponse>, ApiError> {
    body.validate(&state).map_err(ApiError::InvalidRequest)?;
    let authorization_code = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO authorization_codes
             (code_digest, session_id, redirect_uri, code_challenge, expires_at)
         VALUES ($1, $2, $3, $4, $5)",
        compute_code_digest(&state, &authorization_code),
        session.id,
        body.redirect_uri,
        body.code_challenge,
        state.clock.now() + AUTHORIZATION_CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(web::Json(AuthorizationResponse { authorization_code }))
}

/// Exchanges an authorization code for a token of the session that created it.
///
/// Any attempt consumes the code, so a retry fails.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body(content = TokenRequest, content_type = "application/x-www-form-urlencoded"),
    responses(
        (status = 200, description = "The token and its user", body = TokenResponse),
        (status = 400, description = "The grant is refused", body = TokenErrorResponse),
    )
)]
#[post("/auth/token")]
pub async fn exchange_authorization_code(
    state: web::Data<AppState>,
    form: web::Form<TokenRequest>,
) -> Result<HttpResponse, ApiError> {
    if form.grant_type != "authorization_code" {
        let description = "grant_type must be authorization_code";
        return Ok(build_token_error("unsupported_grant_type", description));
    }
    if form.client_id != CLIENT_ID {
        return Ok(build_token_error("invalid_client", "client_id is unknown"));
    }
    let Some(session) = redeem_authorization_code(&state, &form).await? else {
        let description = "code is unknown or expired, or code_verifier or redirect_uri differs";
        return Ok(build_token_error("invalid_grant", description));
    };
    Ok(HttpResponse::Ok().json(TokenResponse {
        access_token: session.issue_token(&state).await?,
        token_type: "Bearer",
        user: find_user(&state.pool, session.user_id).await?,
    }))
}

pub fn build_form_config() -> web::FormConfig {
    web::FormConfig::default().error_handler(|error, _| {
        let description =
            "expected a form with grant_type, client_id, code, redirect_uri and code_verifier";
        let response = build_token_error("invalid_request", description);
        InternalError::from_response(error, response).into()
    })
}

async fn redeem_authorization_code(
    state: &AppState,
    request: &TokenRequest,
) -> sqlx::Result<Option<Session>> {
    let stored = sqlx::query!(
        "DELETE FROM authorization_codes AS code USING sessions
         WHERE code.code_digest = $1 AND code.expires_at > $2 AND sessions.id = code.session_id
         RETURNING code.session_id, sessions.user_id, code.redirect_uri, code.code_challenge",
        compute_code_digest(state, &request.code),
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?;
    let verifier_digest = digest::digest(&digest::SHA256, request.code_verifier.as_bytes());
    Ok(stored
        .filter(|stored| stored.redirect_uri == request.redirect_uri)
        .filter(|stored| stored.code_challenge == BASE64_URL_SAFE_NO_PAD.encode(verifier_digest))
        .map(|stored| Session {
            id: stored.session_id,
            user_id: stored.user_id,
        }))
}

fn compute_code_digest(state: &AppState, code: &str) -> Vec<u8> {
    state.secret_keys.compute_digest("authorization code", code)
}

fn build_token_error(error: &'static str, error_description: &'static str) -> HttpResponse {
    HttpResponse::BadRequest().json(TokenErrorResponse {
        error,
        error_description,
    })
}
