use chrono::TimeDelta;

use crate::support::*;

#[tokio::test]
async fn rotation_expires_cursors_and_keeps_records_and_photos() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    let cursor = client.get_cursor().await;

    app.rotate_epoch();

    client
        .pull_since(&cursor)
        .await
        .expect_error(410, "cursor_expired");
    client
        .pull_since(&client.get_cursor().await)
        .await
        .expect_status(200);
    client.get(&get_photo_path(&stamp)).await.expect_status(200);
    assert_eq!(client.pull_records().await, [stamp]);
}

#[tokio::test]
async fn rotation_postpones_a_due_purge_for_seven_days() {
    let (app, client) = spawn_signed_in_app().await;
    let deleted = build_deleted_stamp(&client.create_stamp_with_photo().await, LATER_TIME);
    client.store_record(&deleted).await;
    app.execute_sql("UPDATE records SET purge_at = now() + interval '1 hour'")
        .await;

    app.rotate_epoch();

    app.advance_clock(TimeDelta::days(6));
    app.run_jobs().await;
    assert_eq!(client.pull_records().await, [deleted]);
    app.advance_clock(TimeDelta::days(2));
    app.run_jobs().await;
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn rotation_prompts_connected_devices_to_pull() {
    let (app, client) = spawn_signed_in_app().await;
    let mut socket = client.subscribe_to_changes().await;

    app.rotate_epoch();

    socket.expect_event("changed").await;
}

#[tokio::test]
async fn cursor_ahead_of_a_restored_database_expires_without_rotation() {
    let (app, client) = spawn_signed_in_app().await;
    client.create_stamp().await;
    let cursor = client.get_cursor().await;

    app.execute_sql("DELETE FROM records; UPDATE users SET revision = 0")
        .await;

    client
        .pull_since(&cursor)
        .await
        .expect_error(410, "cursor_expired");
}

#[tokio::test]
async fn rotation_clears_the_key_of_a_photo_that_lost_a_file() {
    let (app, client) = spawn_signed_in_app().await;
    let damaged = client.create_stamp_with_photo().await;
    std::fs::remove_file(&app.list_media_files()[1]).unwrap();
    let intact = client.create_stamp_with_photo().await;

    let output = app.rotate_epoch();

    assert!(output.contains("missing photos: 1"), "output: {output}");
    let expected = replace_field(&damaged, "/data/photoRemoteKey", Value::Null);
    assert_eq!(client.pull_records().await, [expected, intact]);
    assert_eq!(app.count_rows("users WHERE photo_count = 1").await, 1);
}

#[tokio::test]
async fn rotation_deletes_restored_photos_of_purged_stamps() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    let backed_up_files = app.list_media_files();
    client
        .store_record(&build_tombstone(&stamp, LATER_TIME))
        .await;
    wait_until("the queue is empty", async || {
        app.count_rows("media_deletions").await == 0
    })
    .await;
    for path in backed_up_files {
        std::fs::write(path, encode_jpeg(8, 8)).unwrap();
    }

    app.rotate_epoch();

    assert_eq!(app.list_media_files().len(), 0);
}

#[tokio::test]
async fn rotation_keeps_photos_that_the_database_does_not_know_for_thirty_days() {
    let (app, client) = spawn_signed_in_app().await;
    client.create_stamp_with_photo().await;
    app.sign_in(OTHER_EMAIL)
        .await
        .create_stamp_with_photo()
        .await;
    app.execute_sql("DELETE FROM records; DELETE FROM users WHERE email LIKE 'kim@%'")
        .await;

    app.rotate_epoch();

    app.advance_clock(TimeDelta::days(29));
    app.run_jobs().await;
    assert_eq!(app.list_media_files().len(), 4);
    app.advance_clock(TimeDelta::days(2));
    app.run_jobs().await;
    app.wait_for_photo_count(0).await;
}
