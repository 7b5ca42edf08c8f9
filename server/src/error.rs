use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::is_database_outage;

/// A parser's error can quote any amount of request content, so it is truncated to this length.
pub const MAX_MESSAGE_CHARS: usize = 300;

/// The machine-readable cause of a failed request or a rejected record.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidCode,
    InvalidRecord,
    Unauthorized,
    PaymentRequired,
    QuotaExceeded,
    NotFound,
    RequestTimeout,
    CursorExpired,
    PayloadTooLarge,
    UnsupportedMediaType,
    ImageTooLarge,
    RateLimited,
    InternalError,
    EmailUnavailable,
    ServiceUnavailable,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    error: ErrorDetail,
}

#[derive(Serialize, ToSchema)]
struct ErrorDetail {
    code: ErrorCode,
    message: String,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("email must be an address such as name@example.com")]
    InvalidEmail,
    // The sign-in page shows the next two messages to the user.
    #[error("That code isn't right. Check the newest email from us, or send a new code.")]
    WrongCode,
    #[error("That code has expired. Send a new one to continue.")]
    ExpiredCode,
    #[error("the bearer token is missing, invalid, expired or revoked")]
    Unauthorized,
    #[error("this purchase needs a payment, and the server has no payment provider")]
    PaymentRequired,
    #[error("{0}")]
    QuotaExceeded(String),
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("no data of the request body arrived for {} seconds", .0.as_secs())]
    RequestTimeout(Duration),
    #[error("the cursor in since has expired; pull again without it")]
    CursorExpired,
    #[error("{subject} must be at most {max_bytes} bytes")]
    PayloadTooLarge {
        subject: &'static str,
        max_bytes: usize,
    },
    #[error("{0}")]
    UnsupportedMediaType(&'static str),
    #[error("{0}")]
    ImageTooLarge(String),
    #[error("rate limit exceeded; retry in {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: i64 },
    #[error("SMTP delivery failed: {0}")]
    EmailUnavailable(String),
    #[error("database query failed: {0}")]
    Database(#[from] sqlx::Error),
    #[error("media store request failed: {0}")]
    MediaStore(#[from] object_store::Error),
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::InvalidEmail => (Status::BAD_REQUEST, Code::InvalidEmail),
            Self::WrongCode | Self::ExpiredCode => (Status::BAD_REQUEST, Code::InvalidCode),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::PaymentRequired => (Status::PAYMENT_REQUIRED, Code::PaymentRequired),
            Self::QuotaExceeded(_) => (Status::FORBIDDEN, Code::QuotaExceeded),
            Self::NotFound(_) => (Status::NOT_FOUND, Code::NotFound),
            Self::RequestTimeout(_) => (Status::REQUEST_TIMEOUT, Code::RequestTimeout),
            Self::CursorExpired => (Status::GONE, Code::CursorExpired),
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::UnsupportedMediaType(_) => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::ImageTooLarge(_) => (Status::UNPROCESSABLE_ENTITY, Code::ImageTooLarge),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::EmailUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::EmailUnavailable),
            Self::Database(error) if is_database_outage(error) => {
                (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable)
            }
            Self::MediaStore(_) => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable),
            Self::Database(_) | Self::Internal(_) => {
                (Status::INTERNAL_SERVER_ERROR, Code::InternalError)
            }
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        if let Self::RateLimited {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        if let Self::Unauthorized = self {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        // The cause of a 5xx error describes the infrastructure, so only the log receives it.
        let message = if status.is_server_error() {
            "the server cannot complete the request now; retry later".to_owned()
        } else {
            self.to_string()
        };
        response.json(ErrorResponse {
            error: ErrorDetail { code, message },
        })
    }
}
