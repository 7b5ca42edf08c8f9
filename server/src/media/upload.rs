use actix_multipart::MultipartError;
use actix_multipart::form::tempfile::TempFile;
use actix_multipart::form::text::Text;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use actix_web::middleware::from_fn;
use actix_web::{post, web};
use anyhow::{Context, anyhow};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::body_limit::limit_body_size;
use super::photo_key::generate_photo_key;
use super::{DeletionReason, discard_photos, schedule_media_deletion};
use crate::account::LockedAccount;
use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

const MAX_PHOTO_BYTES: usize = 8 * 1024 * 1024;
const MAX_TEXT_FIELD_BYTES: usize = 1024;
/// Allows 16 KiB for `stampId`, the boundaries and the part headers.
const MAX_FORM_BYTES: usize = MAX_PHOTO_BYTES + 16 * 1024;
const MAX_PHOTOS_PER_ACCOUNT: i64 = 50_000;
const PHOTO_TOO_LARGE: ApiError = ApiError::PayloadTooLarge {
    subject: "file",
    max_bytes: MAX_PHOTO_BYTES,
};

#[derive(MultipartForm, ToSchema)]
#[multipart(duplicate_field = "deny")]
#[schema(rename_all = "camelCase")]
struct UploadForm {
    #[multipart(rename = "stampId")]
    #[schema(value_type = Uuid)]
    stamp_id: Text<Uuid>,
    /// A JPEG of at most 8 MiB and 1600 pixels a side.
    #[schema(value_type = String, format = Binary, content_media_type = "image/jpeg")]
    file: TempFile,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadResponse {
    photo_remote_key: String,
}

pub fn build_multipart_config() -> MultipartFormConfig {
    MultipartFormConfig::default().memory_limit(MAX_TEXT_FIELD_BYTES)
}

/// Stores the photo of a pushed stamp and sets the stamp's `photoRemoteKey`.
///
/// The stamp takes a new revision and keeps its `updatedAt`. Safe to retry: each upload gets a new
/// key and replaces the previous photo.
#[utoipa::path(
    tag = "media",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses(
        (status = 200, description = "The photo is stored durably", body = UploadResponse),
        (status = 400, description = "`invalid_request`", body = ErrorResponse),
        (status = 403, description = "`quota_exceeded`", body = ErrorResponse),
        (status = 404, description = "`not_found`: the stamp is missing or purged", body = ErrorResponse),
        (status = 413, description = "`payload_too_large`", body = ErrorResponse),
        (status = 415, description = "`unsupported_media_type`", body = ErrorResponse),
        (status = 422, description = "`image_too_large`", body = ErrorResponse),
    )
)]
#[post("/media", wrap = "from_fn(limit_body_size::<MAX_FORM_BYTES>)")]
pub async fn upload_photo(
    state: web::Data<AppState>,
    session: Session,
    // The extractor's error handler receives no Content-Type errors, so all errors are converted here.
    form: actix_web::Result<MultipartForm<UploadForm>>,
) -> Result<web::Json<UploadResponse>, ApiError> {
    let MultipartForm(form) = form.map_err(convert_multipart_error)?;
    if form.file.size > MAX_PHOTO_BYTES {
        return Err(PHOTO_TOO_LARGE);
    }
    let (user_id, stamp_id) = (session.user_id, form.stamp_id.into_inner());
    check_upload_target(&state.pool, user_id, stamp_id).await?;
    let photo = state.photo_processor.process_upload(form.file).await?;

    // Queue the deletion before writing, so that no failure from here on leaves an orphan.
    let photo_key = generate_photo_key(stamp_id);
    let schedule_deletion = |reason| {
        let photo_keys = std::slice::from_ref(&photo_key);
        schedule_media_deletion(&state.pool, user_id, photo_keys, reason, state.clock.now())
    };
    schedule_deletion(DeletionReason::Uncommitted).await?;
    state
        .media_store
        .put_photo(user_id, &photo_key, photo)
        .await?;

    match commit_photo_key(&state, user_id, stamp_id, &photo_key).await {
        Ok(()) => Ok(web::Json(UploadResponse {
            photo_remote_key: photo_key,
        })),
        // After a database error the commit may still have succeeded, so the photo must stay.
        Err(error @ ApiError::Database(_)) => Err(error),
        Err(error) => {
            schedule_deletion(DeletionReason::Discarded).await?;
            state.media_deletion_signal.notify_one();
            Err(error)
        }
    }
}

/// Checks that the stamp exists and the photo quota allows the upload. Returns its current key.
async fn check_upload_target(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    stamp_id: Uuid,
) -> Result<Option<String>, ApiError> {
    let target = sqlx::query!(
        "SELECT photo_key, photo_count FROM records JOIN users ON users.id = user_id
         WHERE user_id = $1 AND records.id = $2 AND type = 'stamp' AND data IS NOT NULL",
        user_id,
        stamp_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound("stamp"))?;
    if target.photo_key.is_none() && target.photo_count >= MAX_PHOTOS_PER_ACCOUNT {
        let message = format!("an account holds at most {MAX_PHOTOS_PER_ACCOUNT} photos");
        return Err(ApiError::QuotaExceeded(message));
    }
    Ok(target.photo_key)
}

async fn commit_photo_key(
    state: &AppState,
    user_id: Uuid,
    stamp_id: Uuid,
    photo_key: &str,
) -> Result<(), ApiError> {
    let mut account = LockedAccount::acquire_for_request(&state.pool, user_id).await?;
    let replaced_key = check_upload_target(&mut *account.transaction, user_id, stamp_id).await?;
    // An epoch rotation during the upload has linked the photo already.
    if replaced_key.as_deref() == Some(photo_key) {
        return Ok(());
    }
    // A missing or discarded row means that the deletion job may have removed the objects.
    sqlx::query!(
        "DELETE FROM media_deletions WHERE user_id = $1 AND photo_key = $2 AND reason <> 'discarded'
         RETURNING due_at",
        user_id,
        photo_key,
    )
    .fetch_optional(&mut *account.transaction)
    .await?
    .context("the uploaded photo was discarded before photo_key was committed")?;
    sqlx::query!(
        "UPDATE records SET photo_key = $3, revision = $4
         WHERE user_id = $1 AND id = $2 AND type = 'stamp'",
        user_id,
        stamp_id,
        photo_key,
        account.allocate_revision(),
    )
    .execute(&mut *account.transaction)
    .await?;
    discard_photos(&mut account, replaced_key.as_slice(), state.clock.now()).await?;
    account.photo_count += i64::from(replaced_key.is_none());
    account.commit().await?;
    if replaced_key.is_some() {
        state.media_deletion_signal.notify_one();
    }
    Ok(())
}

fn convert_multipart_error(error: actix_web::Error) -> ApiError {
    match error.as_error() {
        Some(MultipartError::Payload(PayloadError::Overflow)) => PHOTO_TOO_LARGE,
        Some(
            MultipartError::ContentTypeMissing
            | MultipartError::ContentTypeParse
            | MultipartError::ContentTypeIncompatible,
        ) => ApiError::UnsupportedMediaType("Content-Type must be multipart/form-data"),
        _ if error.as_response_error().status_code().is_server_error() => {
            anyhow!("cannot write the upload to a temporary file: {error:?}").into()
        }
        _ => ApiError::InvalidRequest(error.to_string()),
    }
}
