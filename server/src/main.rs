use std::process::ExitCode;

use clap::{Parser, Subcommand};
use stamplet_server::application::Application;
use stamplet_server::auth::EmailAddress;
use stamplet_server::billing::{ProductId, grant_membership};
use stamplet_server::database::connect_database;
use stamplet_server::routes::build_openapi;
use stamplet_server::settings::{Environment, Settings};
use stamplet_server::sync::rotate_sync_epoch;
use stamplet_server::telemetry::init_tracing;
use stamplet_server::time::Clock;
use tokio::signal::unix::{SignalKind, signal};

/// The Stamplet server. Settings come from environment variables: see docs/server.md.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Apply migrations, then serve the API and run the background jobs
    Serve,
    /// Add paid periods to an account's membership
    GrantMembership {
        /// Email address of an existing account
        #[arg(long)]
        email: EmailAddress,
        #[arg(long)]
        product: ProductId,
        /// Number of years (yearly) or weeks (weekly) to add
        #[arg(long, default_value_t = 1, value_parser = clap::value_parser!(u32).range(1..=100))]
        periods: u32,
    },
    /// After a restore: reconcile photo keys with the media store and expire every sync cursor
    RotateSyncEpoch,
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[actix_web::main]
async fn main() -> ExitCode {
    let arguments = Arguments::parse();
    init_tracing();
    match run_command(arguments.command).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    let environment = Environment::from_process();
    let clock = Clock::system();
    match command {
        Command::Serve => {
            let settings = Settings::read(&environment)?;
            let shutdown_signal = listen_for_shutdown_signal()?;
            let application = Application::build(settings, clock).await?;
            application.run_until(shutdown_signal).await?;
        }
        Command::GrantMembership {
            email,
            product,
            periods,
        } => {
            let pool = connect_database(environment.read_database_options()?).await?;
            let expires_at = grant_membership(&pool, &email, product, periods, clock.now()).await?;
            println!("membership is active until {expires_at}");
        }
        Command::RotateSyncEpoch => {
            let media_store = environment.read_media_store()?;
            let pool = connect_database(environment.read_database_options()?).await?;
            let report = rotate_sync_epoch(&pool, &media_store, clock.now()).await?;
            println!(
                "sync epoch rotated; missing photos: {}; unreferenced photos: {} ({} relinked)",
                report.missing_photo_count,
                report.unreferenced_photo_count,
                report.relinked_photo_count
            );
        }
        Command::PrintOpenapi => println!("{}", build_openapi().to_pretty_json()?),
    }
    Ok(())
}

/// Returns a future that completes on SIGINT or SIGTERM.
fn listen_for_shutdown_signal() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}
