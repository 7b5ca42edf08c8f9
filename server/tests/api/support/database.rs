use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/postgres";

/// An empty database on the PostgreSQL server in `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("stamplet_test_{}", Uuid::new_v4().simple());
        execute_as_admin(format!("CREATE DATABASE {name}")).await;
        let mut url = Url::parse(&get_admin_url()).unwrap();
        url.set_path(&name);
        Self {
            url: url.into(),
            name,
        }
    }

    /// Ends every connection to the database and refuses new ones.
    pub async fn disconnect_clients(&self) {
        self.allow_connections(false).await;
        execute_as_admin(format!(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
             WHERE datname = '{}' AND backend_type = 'client backend'",
            self.name
        ))
        .await;
    }

    pub async fn allow_connections(&self, is_allowed: bool) {
        execute_as_admin(format!(
            "ALTER DATABASE {} ALLOW_CONNECTIONS {is_allowed}",
            self.name
        ))
        .await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // The test's own runtime cannot block on a future from inside a task.
        let drop_database = || actix_web::rt::System::new().block_on(execute_as_admin(statement));
        std::thread::spawn(drop_database).join().unwrap();
    }
}

fn get_admin_url() -> String {
    std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned())
}

async fn execute_as_admin(statement: String) {
    let mut connection = PgConnection::connect(&get_admin_url())
        .await
        .expect("cannot connect to PostgreSQL; start it or set DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
