use chrono::TimeDelta;

use crate::support::*;

#[tokio::test]
async fn deleted_stamp_is_purged_thirty_days_after_the_server_stored_it() {
    let (app, client) = spawn_signed_in_app().await;
    let deleted = build_deleted_stamp(&client.create_stamp_with_photo().await, LATER_TIME);
    client.store_record(&deleted).await;
    let cursor = client.get_cursor().await;

    app.advance_clock(TimeDelta::days(30) - TimeDelta::seconds(1));
    app.run_jobs().await;
    client
        .get(&get_photo_path(&deleted))
        .await
        .expect_status(200);
    app.advance_clock(TimeDelta::seconds(1));
    app.run_jobs().await;

    let page = client.pull_since(&cursor).await.expect_json(200);
    assert_eq!(
        page["records"],
        json!([build_tombstone(&deleted, LATER_TIME)])
    );
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn restored_stamp_is_never_purged() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    client
        .store_record(&build_deleted_stamp(&stamp, LATER_TIME))
        .await;
    let restored = replace_field(&stamp, "/updatedAt", "2026-03-15T00:00:00.000Z");
    client.store_record(&restored).await;

    app.advance_clock(TimeDelta::days(31));
    app.run_jobs().await;

    client
        .get(&get_photo_path(&restored))
        .await
        .expect_status(200);
    assert_eq!(client.pull_records().await, [restored]);
}

#[tokio::test]
async fn two_instances_purge_each_stamp_once() {
    let (app, client) = spawn_signed_in_app().await;
    let other_instance = app.spawn_instance().await;
    for _ in 0..3 {
        let stamp = client.create_stamp_with_photo().await;
        client
            .store_record(&build_deleted_stamp(&stamp, LATER_TIME))
            .await;
    }
    app.advance_clock(TimeDelta::days(30));

    tokio::join!(
        app.run_jobs(),
        stamplet_server::jobs::run_jobs(&other_instance.state)
    );

    // Each stamp took four revisions: creation, upload, deletion and purge.
    assert_eq!(
        app.count_rows("users WHERE revision = 12 AND photo_count = 0")
            .await,
        1
    );
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn failed_media_deletion_is_retried_after_a_restart() {
    let (app, client) = spawn_signed_in_app().await;
    client.create_stamp_with_photo().await;
    // The store cannot delete a directory that has a photo's name.
    let blocked_path = &app.list_media_files()[0];
    std::fs::remove_file(blocked_path).unwrap();
    std::fs::create_dir(blocked_path).unwrap();
    client.delete("/account").await.expect_status(204);
    let postponed_rows = format!(
        "media_deletions WHERE due_at > '{}'",
        app.get_time_after(TimeDelta::zero()).as_str().unwrap()
    );
    wait_until("the deletion fails", async || {
        app.count_rows(&postponed_rows).await == 1
    })
    .await;

    std::fs::remove_dir(blocked_path).unwrap();
    app.advance_clock(TimeDelta::minutes(1));
    let _restarted_instance = app.spawn_instance().await;

    wait_until("the queue is empty", async || {
        app.count_rows("media_deletions").await == 0
    })
    .await;
    assert_eq!(app.list_media_files().len(), 0);
}

#[tokio::test]
async fn upload_whose_commit_failed_is_deleted_after_an_hour() {
    let (app, client) = spawn_signed_in_app().await;
    let kept_stamp = client.create_stamp_with_photo().await;
    let stamp = client.create_stamp().await;
    app.execute_sql("ALTER TABLE users ADD CHECK (photo_count < 2)")
        .await;
    client
        .upload_photo(&stamp)
        .await
        .expect_error(500, "internal_error");

    app.advance_clock(TimeDelta::minutes(59));
    app.run_jobs().await;
    assert_eq!(app.list_media_files().len(), 4);
    app.advance_clock(TimeDelta::minutes(1));
    app.run_jobs().await;

    app.wait_for_photo_count(1).await;
    client
        .get(&get_photo_path(&kept_stamp))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn expired_codes_sessions_and_rate_limits_are_deleted() {
    let (app, client) = spawn_signed_in_app().await;
    app.receive_code(OTHER_EMAIL).await;
    let body = json!({ "redirectUri": "stamplet://sign-in", "codeChallenge": "A".repeat(43) });
    client
        .post("/auth/authorize", body)
        .await
        .expect_status(200);
    let count_all_rows = async || {
        let tables = [
            "login_codes",
            "authorization_codes",
            "rate_limit_windows",
            "sessions",
        ];
        futures_util::future::join_all(tables.map(|table| app.count_rows(table))).await
    };

    for (elapsed_days, expected_counts) in [(0, [1, 1, 5, 1]), (1, [0, 0, 0, 1]), (89, [0; 4])] {
        app.advance_clock(TimeDelta::days(elapsed_days));
        app.run_jobs().await;
        assert_eq!(count_all_rows().await, expected_counts);
    }
}
