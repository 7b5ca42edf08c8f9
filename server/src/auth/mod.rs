//! Sign-in by emailed code, the OAuth flow that hands the session to the app, and sessions.

mod client_address;
mod email_address;
mod login_code;
mod mailer;
mod oauth;
mod rate_limit;
mod secret_keys;
mod session;
mod sign_in_page;

use utoipa_actix_web::service_config::ServiceConfig;

pub use email_address::EmailAddress;
pub use mailer::Mailer;
pub use secret_keys::SecretKeys;
pub use session::Session;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .app_data(oauth::build_form_config())
        .service(login_code::request_login_code)
        .service(login_code::verify_login_code)
        .service(sign_in_page::show_sign_in_page)
        .service(oauth::create_authorization_code)
        .service(oauth::exchange_authorization_code)
        .service(session::refresh_session)
        .service(session::revoke_session)
        .route(
            "/auth/assets/{name}",
            actix_web::web::get().to(sign_in_page::get_asset),
        );
}
