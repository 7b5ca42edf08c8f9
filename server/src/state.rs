use std::net::IpAddr;

use sqlx::PgPool;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;

use crate::auth::{Mailer, SecretKeys};
use crate::media::{MediaStore, PhotoProcessor};
use crate::sync::ChangeHub;
use crate::time::Clock;

/// What the handlers and jobs of one server instance share.
pub struct AppState {
    pub pool: PgPool,
    pub clock: Clock,
    pub secret_keys: SecretKeys,
    pub mailer: Mailer,
    pub media_store: MediaStore,
    pub photo_processor: PhotoProcessor,
    pub change_hub: ChangeHub,
    pub redirect_uris: Vec<String>,
    pub trusted_proxies: Vec<IpAddr>,
    /// Starts the media deletion job ahead of its interval.
    pub media_deletion_signal: Notify,
    pub shutdown: CancellationToken,
}
