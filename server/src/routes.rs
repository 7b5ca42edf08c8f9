use actix_web::error::JsonPayloadError;
use actix_web::{App, HttpResponse, get, web};
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ErrorResponse, MAX_MESSAGE_CHARS};
use crate::state::AppState;
use crate::{account, auth, billing, media, sync};

const MAX_JSON_BODY_BYTES: usize = 2 * 1024 * 1024;

pub fn configure_routes(config: &mut ServiceConfig) {
    let json_config = web::JsonConfig::default()
        .limit(MAX_JSON_BODY_BYTES)
        .error_handler(|error, _| convert_json_error(error).into());
    let query_config = web::QueryConfig::default()
        .error_handler(|error, _| ApiError::InvalidRequest(error.to_string()).into());
    config
        .app_data(json_config)
        .app_data(query_config)
        .service(check_health)
        .default_service(web::to(reject_unknown_route));
    auth::configure_routes(config);
    account::configure_routes(config);
    billing::configure_routes(config);
    sync::configure_routes(config);
    media::configure_routes(config);
}

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Stamplet API",
        description = "Accounts, record sync, photo storage and membership. Every route that \
            takes a bearer token answers 401 with an ErrorResponse when the token is refused, \
            and every route that takes a body answers 408 when the body stalls."
    ),
    security(("bearer" = []))
)]
struct ApiDescription;

/// Builds the OpenAPI document from the routes that the server registers.
pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(ApiDescription::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = document.components.get_or_insert_default();
    components.add_security_scheme("bearer", bearer_scheme);
    document
}

/// Reports whether PostgreSQL answers.
#[utoipa::path(tag = "health", security(()), responses(
    (status = 200, description = "PostgreSQL answers"),
    (status = 503, description = "PostgreSQL is unreachable", body = ErrorResponse),
))]
#[get("/health")]
async fn check_health(state: web::Data<AppState>) -> Result<HttpResponse, ApiError> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(HttpResponse::Ok().finish())
}

async fn reject_unknown_route() -> Result<HttpResponse, ApiError> {
    Err(ApiError::NotFound("route"))
}

fn convert_json_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::PayloadTooLarge {
                subject: "a JSON body",
                max_bytes: MAX_JSON_BODY_BYTES,
            }
        }
        JsonPayloadError::ContentType => {
            ApiError::UnsupportedMediaType("Content-Type must be application/json")
        }
        error => ApiError::InvalidRequest(format!("{:.MAX_MESSAGE_CHARS$}", error.to_string())),
    }
}
