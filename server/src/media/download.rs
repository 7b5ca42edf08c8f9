use actix_web::body::SizedStream;
use actix_web::http::header::ContentType;
use actix_web::{HttpResponse, get, web};

use super::get_stamp_id;
use super::store::Rendition;
use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

const PHOTO_NOT_FOUND: ApiError = ApiError::NotFound("photo");

/// Returns the photo as it was uploaded.
#[utoipa::path(tag = "media", responses(
    (status = 200, description = "The photo", content_type = "image/jpeg"),
    (status = 404, description = "`not_found`, also for another account's key", body = ErrorResponse),
))]
#[get("/media/{key}")]
pub async fn download_photo(
    state: web::Data<AppState>,
    session: Session,
    key: web::Path<String>,
) -> Result<HttpResponse, ApiError> {
    stream_rendition(&state, session, &key, Rendition::Original).await
}

/// Returns the photo scaled down to at most 400 pixels a side.
#[utoipa::path(tag = "media", responses(
    (status = 200, description = "The thumbnail", content_type = "image/jpeg"),
    (status = 404, description = "`not_found`, also for another account's key", body = ErrorResponse),
))]
#[get("/media/{key}/thumbnail")]
pub async fn download_thumbnail(
    state: web::Data<AppState>,
    session: Session,
    key: web::Path<String>,
) -> Result<HttpResponse, ApiError> {
    stream_rendition(&state, session, &key, Rendition::Thumbnail).await
}

async fn stream_rendition(
    state: &AppState,
    session: Session,
    photo_key: &str,
    rendition: Rendition,
) -> Result<HttpResponse, ApiError> {
    let stamp_id = get_stamp_id(photo_key).ok_or(PHOTO_NOT_FOUND)?;
    // Check the record, because a purged photo stays in the store until the deletion job runs.
    sqlx::query!(
        "SELECT id FROM records WHERE user_id = $1 AND id = $2 AND type = 'stamp' AND photo_key = $3",
        session.user_id,
        stamp_id,
        photo_key,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(PHOTO_NOT_FOUND)?;
    let object = state
        .media_store
        .get_photo(session.user_id, photo_key, rendition)
        .await?;
    let object = object.ok_or(PHOTO_NOT_FOUND)?;
    let body = SizedStream::new(object.meta.size, object.into_stream());
    Ok(HttpResponse::Ok()
        .content_type(ContentType::jpeg())
        .body(body))
}
