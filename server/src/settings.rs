use std::collections::HashMap;
use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU64;
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

use crate::auth::{Mailer, SecretKeys};
use crate::media::MediaStore;

/// Everything that `serve` needs, parsed from the environment.
pub struct Settings {
    pub database_options: PgConnectOptions,
    pub secret_keys: SecretKeys,
    pub mailer: Mailer,
    pub media_store: MediaStore,
    pub bind_address: SocketAddr,
    pub body_timeout: Duration,
    pub redirect_uris: Vec<String>,
    pub cors_origins: Vec<String>,
    pub trusted_proxies: Vec<IpAddr>,
}

impl Settings {
    pub fn read(environment: &Environment) -> Result<Self> {
        let sender = environment.read_required("MAIL_FROM", |text| Ok(text.parse::<Mailbox>()?))?;
        Ok(Self {
            database_options: environment.read_database_options()?,
            secret_keys: environment.read_required("JWT_SECRET", SecretKeys::new)?,
            mailer: environment.read_required("SMTP_URL", |url| Mailer::new(url, sender))?,
            media_store: environment.read_media_store()?,
            bind_address: environment
                .read_optional("BIND_ADDRESS", "127.0.0.1:8080", |text| Ok(text.parse()?))?,
            body_timeout: environment.read_optional(
                "REQUEST_BODY_TIMEOUT_SECONDS",
                "30",
                parse_seconds,
            )?,
            redirect_uris: environment.read_list(
                "AUTH_REDIRECT_URIS",
                "stamplet://sign-in",
                parse_redirect_uri,
            )?,
            cors_origins: environment.read_list("CORS_ALLOWED_ORIGINS", "", parse_origin)?,
            trusted_proxies: environment
                .read_list("TRUSTED_PROXIES", "", |text| Ok(text.parse()?))?,
        })
    }
}

/// Environment variables by name. An error names the variable and omits its value, which can be
/// a secret.
pub struct Environment(pub HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        let variables = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(variables.collect())
    }

    pub fn read_database_options(&self) -> Result<PgConnectOptions> {
        self.read_required("DATABASE_URL", |url| Ok(url.parse()?))
    }

    pub fn read_media_store(&self) -> Result<MediaStore> {
        self.read_required("MEDIA_STORE_URL", MediaStore::open)
    }

    fn read_required<T>(&self, name: &str, parse: impl FnOnce(&str) -> Result<T>) -> Result<T> {
        ensure!(self.get_value(name).is_some(), "{name} is not set");
        self.read_optional(name, "", parse)
    }

    fn read_optional<T>(
        &self,
        name: &str,
        default: &str,
        parse: impl FnOnce(&str) -> Result<T>,
    ) -> Result<T> {
        parse(self.get_value(name).unwrap_or(default)).with_context(|| format!("{name} is invalid"))
    }

    fn read_list<T>(
        &self,
        name: &str,
        default: &str,
        parse_item: impl Fn(&str) -> Result<T>,
    ) -> Result<Vec<T>> {
        self.read_optional(name, default, |list| {
            let items = list.split(',').map(str::trim);
            items
                .filter(|item| !item.is_empty())
                .map(parse_item)
                .collect()
        })
    }

    fn get_value(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }
}

fn parse_seconds(text: &str) -> Result<Duration> {
    let seconds: NonZeroU64 = text
        .parse()
        .with_context(|| format!("expected a positive integer, got {text:?}"))?;
    Ok(Duration::from_secs(seconds.get()))
}

fn parse_redirect_uri(text: &str) -> Result<String> {
    Url::parse(text).with_context(|| format!("expected an absolute URI, got {text:?}"))?;
    Ok(text.to_owned())
}

fn parse_origin(text: &str) -> Result<String> {
    let origin = Url::parse(text).map(|url| url.origin()).ok();
    let origin = origin
        .filter(url::Origin::is_tuple)
        .with_context(|| format!("expected an origin such as https://example.com, got {text:?}"))?;
    Ok(origin.ascii_serialization())
}
