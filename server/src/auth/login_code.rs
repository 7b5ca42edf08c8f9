use actix_web::{HttpRequest, HttpResponse, post, web};
use aws_lc_rs::constant_time::verify_slices_are_equal;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::client_address::get_client_network;
use super::rate_limit::RateLimit;
use super::{EmailAddress, Session};
use crate::account::{User, find_or_create_user};
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

const SENDS_PER_ADDRESS: RateLimit = RateLimit {
    name: "sends per address",
    max_count: 5,
    window: TimeDelta::hours(1),
};
const FAILURES_PER_ADDRESS: RateLimit = RateLimit {
    name: "failures per address",
    max_count: 20,
    window: TimeDelta::days(1),
};
// Mobile carriers put many subscribers behind one IP address, so these two limits are higher.
const SENDS_PER_NETWORK: RateLimit = RateLimit {
    name: "sends per network",
    max_count: 100,
    window: TimeDelta::hours(1),
};
const FAILURES_PER_NETWORK: RateLimit = RateLimit {
    name: "failures per network",
    max_count: 100,
    window: TimeDelta::hours(1),
};

#[derive(Deserialize, ToSchema)]
struct LoginCodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct VerificationRequest {
    email: String,
    /// Six digits. Spaces and hyphens are ignored.
    code: String,
}

#[derive(Serialize, ToSchema)]
struct VerificationResponse {
    token: String,
    user: User,
}

/// Emails a sign-in code.
///
/// New and known addresses get the same response. A retry sends a new code, which replaces the
/// previous one.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = 204, description = "The SMTP server accepted the email"),
    (status = 400, description = "`invalid_email`", body = ErrorResponse),
    (status = 429, description = "`rate_limited`, with `Retry-After`", body = ErrorResponse),
    (status = 503, description = "`email_unavailable`", body = ErrorResponse),
))]
#[post("/auth/request")]
pub async fn request_login_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<LoginCodeRequest>,
) -> Result<HttpResponse, ApiError> {
    let email: EmailAddress = body.email.parse()?;
    let network = get_client_network(&request, &state.trusted_proxies);
    SENDS_PER_NETWORK.consume(&state, &network).await?;
    SENDS_PER_ADDRESS.consume(&state, email.as_str()).await?;

    // Send before storing, so that an SMTP outage leaves the previous code valid.
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    if let Err(error) = state.mailer.send_login_code(&email, &code).await {
        SENDS_PER_ADDRESS.refund(&state, email.as_str()).await?;
        return Err(error);
    }
    let digests = CodeDigests::compute(&state, &email, &code);
    sqlx::query!(
        "INSERT INTO login_codes (email_digest, code_digest, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email_digest) DO UPDATE
         SET code_digest = $2, expires_at = $3, attempt_count = 0",
        digests.email,
        digests.code,
        state.clock.now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchanges a sign-in code for a session, creating the account on its first sign-in.
///
/// A code is single use, so a retry after a success fails.
#[utoipa::path(tag = "auth", security(()), responses(
    (status = 200, description = "The new session", body = VerificationResponse),
    (status = 400, description = "`invalid_code` or `invalid_email`", body = ErrorResponse),
    (status = 429, description = "`rate_limited`, with `Retry-After`", body = ErrorResponse),
))]
#[post("/auth/verify")]
pub async fn verify_login_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<VerificationRequest>,
) -> Result<web::Json<VerificationResponse>, ApiError> {
    let email: EmailAddress = body.email.parse()?;
    let code = body
        .code
        .replace(|c: char| c.is_whitespace() || c == '-', "");
    let network = get_client_network(&request, &state.trusted_proxies);
    FAILURES_PER_NETWORK.consume(&state, &network).await?;
    FAILURES_PER_ADDRESS.consume(&state, email.as_str()).await?;

    redeem_login_code(&state, &email, &code).await?;
    FAILURES_PER_NETWORK.refund(&state, &network).await?;
    FAILURES_PER_ADDRESS.refund(&state, email.as_str()).await?;

    let user = find_or_create_user(&state.pool, &email, state.clock.now()).await?;
    let session = Session::create(&state, user.id).await?;
    let token = session.issue_token(&state).await?;
    Ok(web::Json(VerificationResponse { token, user }))
}

/// Counts one attempt and deletes the stored code if `code` matches it. Only a caller who knows
/// the code learns that it expired, so the error does not reveal whether one was requested.
async fn redeem_login_code(
    state: &AppState,
    email: &EmailAddress,
    code: &str,
) -> Result<(), ApiError> {
    let digests = CodeDigests::compute(state, email, code);
    let stored = sqlx::query!(
        "UPDATE login_codes SET attempt_count = attempt_count + 1 WHERE email_digest = $1
         RETURNING code_digest, attempt_count, expires_at",
        digests.email,
    )
    .fetch_optional(&state.pool)
    .await?
    .filter(|stored| verify_slices_are_equal(&stored.code_digest, &digests.code).is_ok())
    .ok_or(ApiError::WrongCode)?;
    if stored.attempt_count > MAX_ATTEMPTS_PER_CODE || stored.expires_at <= state.clock.now() {
        return Err(ApiError::ExpiredCode);
    }

    // Of several concurrent requests with the right code, only one deletes the row.
    sqlx::query!(
        "DELETE FROM login_codes WHERE email_digest = $1 AND code_digest = $2 RETURNING expires_at",
        digests.email,
        digests.code,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::ExpiredCode)?;
    Ok(())
}

struct CodeDigests {
    email: Vec<u8>,
    code: Vec<u8>,
}

impl CodeDigests {
    fn compute(state: &AppState, email: &EmailAddress, code: &str) -> Self {
        let keys = &state.secret_keys;
        Self {
            email: keys.compute_digest("login email", email.as_str()),
            code: keys.compute_digest("login code", &format!("{}\0{code}", email.as_str())),
        }
    }
}
