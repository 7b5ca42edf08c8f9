use std::collections::HashMap;
use std::path::PathBuf;
use std::sync::{Arc, Mutex};

use actix_web::web::Data;
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use stamplet_server::application::Application;
use stamplet_server::settings::{Environment, Settings};
use stamplet_server::state::AppState;
use stamplet_server::time::{Clock, Timestamp};
use tempfile::TempDir;
use tokio::sync::oneshot;

use super::database::TestDatabase;
use super::smtp::SmtpListener;
use super::{Client, Reply, Value, build_command, json, run_command, wait_until};

pub const EMAIL: &str = "sam@example.com";
pub const OTHER_EMAIL: &str = "kim@example.com";

/// A server in this process, on its own thread. It shuts down when this value is dropped.
pub struct Instance {
    pub state: Data<AppState>,
    /// A client without a token.
    pub client: Client,
    _shutdown_sender: oneshot::Sender<()>,
}

impl Instance {
    async fn start(variables: HashMap<String, String>, time: Arc<Mutex<DateTime<Utc>>>) -> Self {
        let (instance_sender, instance_receiver) = oneshot::channel();
        let run_server = || async move {
            let settings = Settings::read(&Environment(variables)).unwrap();
            let clock = Clock::new(move || *time.lock().unwrap());
            let application = Application::build(settings, clock).await.unwrap();
            let (shutdown_sender, shutdown_receiver) = oneshot::channel();
            let instance = Self {
                state: application.state.clone(),
                client: Client::new(format!("http://{}", application.address)),
                _shutdown_sender: shutdown_sender,
            };
            assert!(instance_sender.send(instance).is_ok());
            let shutdown_signal = async { shutdown_receiver.await.unwrap_or_default() };
            application.run_until(shutdown_signal).await.unwrap();
        };
        std::thread::spawn(|| actix_web::rt::System::new().block_on(run_server()));
        instance_receiver.await.expect("the server failed to start")
    }
}

/// One server instance with everything that it depends on. Its clock stands still until the test
/// advances it.
pub struct TestApp {
    pub instance: Instance,
    pub smtp: SmtpListener,
    pub database: TestDatabase,
    pub variables: HashMap<String, String>,
    media_directory: TempDir,
    time: Arc<Mutex<DateTime<Utc>>>,
}

pub async fn spawn_app() -> TestApp {
    spawn_app_with(&[]).await
}

pub async fn spawn_app_with(overrides: &[(&str, &str)]) -> TestApp {
    let database = TestDatabase::create().await;
    let smtp = SmtpListener::start();
    let media_directory = TempDir::new().unwrap();
    let media_url = format!("file://{}", media_directory.path().display());
    let defaults = [
        ("DATABASE_URL", database.url.as_str()),
        ("JWT_SECRET", "a test secret with just 32 bytes"),
        ("SMTP_URL", &smtp.url),
        ("MAIL_FROM", "Stamplet <hello@example.com>"),
        ("MEDIA_STORE_URL", &media_url),
        ("BIND_ADDRESS", "127.0.0.1:0"),
    ];
    let variables: HashMap<String, String> = (defaults.iter().chain(overrides))
        .map(|(name, value)| (name.to_string(), value.to_string()))
        .collect();
    let time = Arc::new(Mutex::new(Utc::now().trunc_subsecs(0)));
    let instance = Instance::start(variables.clone(), time.clone()).await;
    TestApp {
        instance,
        smtp,
        database,
        variables,
        media_directory,
        time,
    }
}

/// Starts a server and signs in as `EMAIL`.
pub async fn spawn_signed_in_app() -> (TestApp, Client) {
    let app = spawn_app().await;
    let client = app.sign_in(EMAIL).await;
    (app, client)
}

impl TestApp {
    /// Starts another instance on the same database and media directory.
    pub async fn spawn_instance(&self) -> Instance {
        Instance::start(self.variables.clone(), self.time.clone()).await
    }

    pub fn advance_clock(&self, delta: TimeDelta) {
        *self.time.lock().unwrap() += delta;
    }

    /// Returns the server's time plus `delta`, as a response would carry it.
    pub fn get_time_after(&self, delta: TimeDelta) -> Value {
        json!(Timestamp::from(self.instance.state.clock.now() + delta))
    }

    pub async fn run_jobs(&self) {
        stamplet_server::jobs::run_jobs(&self.instance.state).await;
    }

    /// Runs `rotate-sync-epoch` and returns its output.
    pub fn rotate_epoch(&self) -> String {
        run_command(&mut build_command(&self.variables, &["rotate-sync-epoch"])).unwrap()
    }

    pub async fn request_code(&self, email: &str) -> Reply {
        self.instance.client.request_code(email).await
    }

    /// Requests a code and returns it from the email.
    pub async fn receive_code(&self, email: &str) -> String {
        self.request_code(email).await.expect_status(204);
        self.smtp.get_latest_code(email)
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Reply {
        self.instance.client.verify_code(email, code).await
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.receive_code(email).await;
        let body = self.verify_code(email, &code).await.expect_json(200);
        self.instance.client.with_token(&body["token"])
    }

    pub async fn execute_sql(&self, statements: &'static str) {
        sqlx::raw_sql(statements)
            .execute(&self.instance.state.pool)
            .await
            .unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let query = sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(query)
            .fetch_one(&self.instance.state.pool)
            .await
            .unwrap()
    }

    /// Blocks every write to an account until the returned transaction ends.
    pub async fn lock_users(&self) -> sqlx::PgTransaction<'static> {
        let mut transaction = self.instance.state.pool.begin().await.unwrap();
        sqlx::query("SELECT FROM users FOR UPDATE")
            .execute(&mut *transaction)
            .await
            .unwrap();
        transaction
    }

    pub async fn wait_for_lock_waiters(&self, waiter_count: i64) {
        let waiters =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        let description = format!("{waiter_count} requests wait for a lock");
        wait_until(&description, async || {
            self.count_rows(waiters).await >= waiter_count
        })
        .await;
    }

    pub fn list_media_files(&self) -> Vec<PathBuf> {
        let list_entries = |directory: PathBuf| {
            std::fs::read_dir(directory)
                .unwrap()
                .map(|entry| entry.unwrap().path())
        };
        let mut files: Vec<_> = list_entries(self.media_directory.path().into())
            .flat_map(list_entries)
            .collect();
        files.sort();
        files
    }

    /// Each photo is two files: the original and its thumbnail.
    pub async fn wait_for_photo_count(&self, photo_count: usize) {
        let description = format!("the media store holds {photo_count} photos");
        wait_until(&description, async || {
            self.list_media_files().len() == 2 * photo_count
        })
        .await;
    }
}
