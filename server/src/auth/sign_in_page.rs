use actix_web::http::{StatusCode, header};
use actix_web::{HttpRequest, HttpResponse, get, web};
use anyhow::Context;
use askama::Template;
use serde::Deserialize;
use utoipa::IntoParams;

use super::oauth::{AuthorizationRequest, CLIENT_ID};
use crate::error::ApiError;
use crate::state::AppState;

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self'; style-src 'self'; \
    font-src 'self'; img-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; \
    frame-ancestors 'none'";

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AuthorizationQuery {
    /// Must be `code`.
    response_type: String,
    /// Must be `stamplet`.
    client_id: String,
    /// Must equal an entry of `AUTH_REDIRECT_URIS`.
    redirect_uri: String,
    code_challenge: String,
    /// Must be `S256`.
    code_challenge_method: String,
    /// Returned unchanged in the redirect.
    state: Option<String>,
}

#[derive(Template)]
#[template(path = "sign_in.html")]
struct SignInPage {
    authorization: AuthorizationRequest,
    oauth_state: Option<String>,
}

#[derive(Template)]
#[template(path = "invalid_link.html")]
struct InvalidLinkPage {
    cause: String,
}

/// Shows the sign-in page, which redirects to `redirect_uri` with `code` and `state`.
#[utoipa::path(tag = "auth", security(()), params(AuthorizationQuery), responses(
    (status = 200, description = "The sign-in page", content_type = "text/html"),
    (status = 400, description = "A page that names the invalid parameter", content_type = "text/html"),
))]
#[get("/auth/authorize")]
pub async fn show_sign_in_page(
    state: web::Data<AppState>,
    request: HttpRequest,
) -> Result<HttpResponse, ApiError> {
    match parse_authorization_query(&state, request.query_string()) {
        Ok(page) => render_page(StatusCode::OK, &page),
        Err(cause) => render_page(StatusCode::BAD_REQUEST, &InvalidLinkPage { cause }),
    }
}

/// Serves the files that the pages reference, which are embedded in the binary.
pub async fn get_asset(name: web::Path<String>) -> Result<HttpResponse, ApiError> {
    let (content_type, content): (&str, &'static [u8]) = match name.as_str() {
        "sign-in.css" => ("text/css", include_bytes!("../../assets/sign-in.css")),
        "sign-in.js" => ("text/javascript", include_bytes!("../../assets/sign-in.js")),
        "stamps.svg" => ("image/svg+xml", include_bytes!("../../assets/stamps.svg")),
        "inter-400.woff2" => (
            "font/woff2",
            include_bytes!("../../assets/fonts/inter-400.woff2"),
        ),
        "inter-600.woff2" => (
            "font/woff2",
            include_bytes!("../../assets/fonts/inter-600.woff2"),
        ),
        "fraunces-600.woff2" => (
            "font/woff2",
            include_bytes!("../../assets/fonts/fraunces-600.woff2"),
        ),
        _ => return Err(ApiError::NotFound("asset")),
    };
    Ok(HttpResponse::Ok().content_type(content_type).body(content))
}

fn parse_authorization_query(state: &AppState, query_string: &str) -> Result<SignInPage, String> {
    let query = web::Query::<AuthorizationQuery>::from_query(query_string)
        .map_err(|error| error.to_string())?
        .into_inner();
    for (name, value, expected) in [
        ("response_type", &query.response_type, "code"),
        ("client_id", &query.client_id, CLIENT_ID),
        (
            "code_challenge_method",
            &query.code_challenge_method,
            "S256",
        ),
    ] {
        if value != expected {
            return Err(format!("{name} must be {expected}"));
        }
    }
    let authorization = AuthorizationRequest {
        redirect_uri: query.redirect_uri,
        code_challenge: query.code_challenge,
    };
    authorization.validate(state)?;
    Ok(SignInPage {
        authorization,
        oauth_state: query.state,
    })
}

fn render_page(status: StatusCode, page: &impl Template) -> Result<HttpResponse, ApiError> {
    Ok(HttpResponse::build(status)
        .content_type(header::ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .body(page.render().context("cannot render the page")?))
}
