use crate::support::*;

const BATCH_COUNT: usize = 4;
const RECORD_COUNT: usize = BATCH_COUNT * 500;

async fn push_batches(client: &Client) {
    for _ in 0..BATCH_COUNT {
        client
            .push_records(&build_records("stamp", 500))
            .await
            .expect_status(200);
    }
}

/// Returns how many entries of `records` and its indexes PostgreSQL has read.
async fn count_read_entries(app: &TestApp) -> usize {
    // A connection reports its statistics when it ends.
    app.database.disconnect_clients().await;
    app.database.allow_connections(true).await;
    let entry_count: i64 = sqlx::query_scalar(
        "SELECT (SELECT sum(idx_tup_read) FROM pg_stat_user_indexes WHERE relname = 'records')::bigint
              + (SELECT seq_tup_read FROM pg_stat_user_tables WHERE relname = 'records')",
    )
    .fetch_one(&app.instance.state.pool)
    .await
    .unwrap();
    entry_count.try_into().unwrap()
}

#[tokio::test]
async fn push_reads_no_other_record_of_an_account_newer_than_the_statistics() {
    let (app, earlier_client) = spawn_signed_in_app().await;
    push_batches(&earlier_client).await;
    app.execute_sql("ANALYZE records").await;
    let client = app.sign_in(OTHER_EMAIL).await;
    let initial_count = count_read_entries(&app).await;

    push_batches(&client).await;

    let read_count = count_read_entries(&app).await - initial_count;
    assert!(read_count < RECORD_COUNT, "read {read_count} entries");
}

#[tokio::test]
async fn paged_pull_reads_each_record_once() {
    let (app, client) = spawn_signed_in_app().await;
    app.execute_sql("ALTER TABLE records SET (autovacuum_enabled = false)")
        .await;
    let mut cursor = client.get_cursor().await;
    push_batches(&client).await;
    let initial_count = count_read_entries(&app).await;

    for _ in 0..=BATCH_COUNT {
        cursor = client.pull_since(&cursor).await.expect_json(200)["cursor"].take();
    }

    assert_eq!(count_read_entries(&app).await - initial_count, RECORD_COUNT);
}
