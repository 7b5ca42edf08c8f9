//! Upgrades of a database that a released version has written.

use sqlx::{Connection, PgConnection, PgPool};
use stamplet_server::database::connect_database;

use crate::support::database::TestDatabase;

const LAST_MIGRATION_OF_VERSION_1_0: i64 = 2;

/// Runs `statement` on the schema of version 1.0.0, then starts as the server does.
async fn upgrade_database(statement: &'static str) -> (TestDatabase, PgPool) {
    let database = TestDatabase::create().await;
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    sqlx::migrate!()
        .run_to(LAST_MIGRATION_OF_VERSION_1_0, &mut connection)
        .await
        .unwrap();
    sqlx::query(statement)
        .execute(&mut connection)
        .await
        .unwrap();
    let pool = connect_database(database.url.parse().unwrap())
        .await
        .unwrap();
    (database, pool)
}

async fn select_texts(pool: &PgPool, query: &'static str) -> Vec<String> {
    sqlx::query_scalar(query).fetch_all(pool).await.unwrap()
}

#[tokio::test]
async fn upgrade_keeps_a_record_with_its_photo_key() {
    let (_database, pool) = upgrade_database(
        "INSERT INTO records (user_id, id, type, revision, updated_at, photo_key, data)
         VALUES (gen_random_uuid(), gen_random_uuid(), 'stamp', 1, now(), 'key', '{}')",
    )
    .await;

    let values = select_texts(&pool, "SELECT unnest(ARRAY[photo_key, data]) FROM records").await;
    assert_eq!(values, ["key", "{}"]);
}

#[tokio::test]
async fn upgrade_discards_only_the_queued_photos_that_are_due() {
    let (_database, pool) = upgrade_database(
        "INSERT INTO media_deletions (user_id, photo_key, due_at) VALUES
         (gen_random_uuid(), 'due', now()), (gen_random_uuid(), 'kept', now() + interval '29 days')",
    )
    .await;

    let query = "SELECT photo_key FROM media_deletions WHERE reason = 'discarded'";
    assert_eq!(select_texts(&pool, query).await, ["due"]);
}
