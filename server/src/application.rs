use std::net::SocketAddr;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::{App, HttpServer, web};
use anyhow::Context;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::AppExt;

use crate::body_timeout::enforce_body_timeout;
use crate::connection::{KEEP_ALIVE_TIMEOUT, WRITE_BUFFER_BYTES, close_after_large_request};
use crate::database::connect_database;
use crate::jobs::schedule_jobs;
use crate::media::PhotoProcessor;
use crate::routes::configure_routes;
use crate::settings::Settings;
use crate::state::AppState;
use crate::sync::{ChangeHub, ChangeListener};
use crate::telemetry::RequestSpan;
use crate::time::Clock;

const CORS_MAX_AGE_SECONDS: usize = 3600;

/// A server instance that is bound to its address and ready to run.
pub struct Application {
    pub address: SocketAddr,
    pub state: web::Data<AppState>,
    server: Server,
    change_listener: ChangeListener,
}

impl Application {
    pub async fn build(settings: Settings, clock: Clock) -> anyhow::Result<Self> {
        let state = web::Data::new(AppState {
            pool: connect_database(settings.database_options).await?,
            clock,
            secret_keys: settings.secret_keys,
            mailer: settings.mailer,
            media_store: settings.media_store,
            photo_processor: PhotoProcessor::new()?,
            change_hub: ChangeHub::default(),
            redirect_uris: settings.redirect_uris,
            trusted_proxies: settings.trusted_proxies,
            media_deletion_signal: Notify::new(),
            shutdown: CancellationToken::new(),
        });
        let change_listener = ChangeListener::connect(&state.pool).await?;
        let (server, address) = bind_server(
            state.clone(),
            settings.bind_address,
            settings.body_timeout,
            settings.cors_origins,
        )
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", settings.bind_address))?;
        Ok(Self {
            address,
            state,
            server,
            change_listener,
        })
    }

    /// Serves until `shutdown_signal` completes, then closes the WebSockets and finishes the
    /// requests in progress. Jobs are transactional, so they stop at any point.
    pub async fn run_until(self, shutdown_signal: impl Future<Output = ()>) -> std::io::Result<()> {
        let state = self.state;
        tracing::info!("listening on http://{}", self.address);
        let background_tasks = async {
            tokio::select! {
                () = shutdown_signal => {}
                () = schedule_jobs(&state) => {}
                () = self.change_listener.forward_changes(&state.pool, &state.change_hub) => {}
            }
            state.shutdown.cancel();
            Ok(())
        };
        tokio::try_join!(self.server, background_tasks).map(drop)
    }
}

fn bind_server(
    state: web::Data<AppState>,
    bind_address: SocketAddr,
    body_timeout: Duration,
    cors_origins: Vec<String>,
) -> std::io::Result<(Server, SocketAddr)> {
    let shutdown = state.shutdown.clone();
    let server = HttpServer::new(move || {
        App::new()
            .app_data(state.clone())
            .into_utoipa_app()
            .configure(configure_routes)
            .into_app()
            .wrap(from_fn(move |request, next| {
                enforce_body_timeout(body_timeout, request, next)
            }))
            .wrap(from_fn(close_after_large_request))
            .wrap(build_default_headers())
            .wrap(build_cors(&cors_origins))
            .wrap(TracingLogger::<RequestSpan>::new())
    })
    .shutdown_signal(shutdown.cancelled_owned())
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .h1_write_buffer_size(WRITE_BUFFER_BYTES)
    .tcp_nodelay(true)
    .bind(bind_address)?;
    let address = server.addrs()[0];
    Ok((server.run(), address))
}

fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::REFERRER_POLICY, "no-referrer"))
}

fn build_cors(origins: &[String]) -> Cors {
    origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE_SECONDS)
}
