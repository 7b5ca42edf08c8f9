//! Photos that are in the media store but newer than the restored database.

use chrono::TimeDelta;

use crate::support::*;

const LATEST_TIME: &str = "2026-03-15T00:00:00.000Z";

/// Has the effect of restoring a dump from before the first push.
async fn restore_empty_diary(app: &TestApp) {
    app.execute_sql("DELETE FROM records; UPDATE users SET record_count = 0, photo_count = 0")
        .await;
    app.rotate_epoch();
}

/// Returns a stamp that the restored database lacks, and whose photo is in the store.
async fn spawn_restored_app() -> (TestApp, Client, Value) {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    restore_empty_diary(&app).await;
    (app, client, stamp)
}

fn clear_photo_key(stamp: &Value) -> Value {
    replace_field(stamp, "/data/photoRemoteKey", Value::Null)
}

#[tokio::test]
async fn stamp_that_is_pushed_again_gets_its_photo_in_a_new_revision() {
    let (app, client, stamp) = spawn_restored_app().await;
    client.store_record(&stamp).await;
    let cursor = client.get_cursor().await;

    app.run_jobs().await;

    let page = client.pull_since(&cursor).await.expect_json(200);
    assert_eq!(page["records"], json!([stamp]));
}

#[tokio::test]
async fn relinked_photo_is_never_deleted() {
    let (app, client, stamp) = spawn_restored_app().await;
    client.store_record(&stamp).await;
    app.run_jobs().await;

    app.advance_clock(TimeDelta::days(31));
    app.run_jobs().await;

    client.get(&get_photo_path(&stamp)).await.expect_status(200);
}

#[tokio::test]
async fn two_instances_count_a_relinked_photo_once() {
    let (app, client, stamp) = spawn_restored_app().await;
    let other_instance = app.spawn_instance().await;
    client.store_record(&stamp).await;

    tokio::join!(
        app.run_jobs(),
        stamplet_server::jobs::run_jobs(&other_instance.state)
    );

    assert_eq!(app.count_rows("users WHERE photo_count = 1").await, 1);
}

#[tokio::test]
async fn stamp_in_recently_deleted_gets_its_photo() {
    let (app, client, stamp) = spawn_restored_app().await;
    let deleted = build_deleted_stamp(&stamp, LATER_TIME);
    client.store_record(&deleted).await;

    app.run_jobs().await;

    assert_eq!(client.pull_records().await, [deleted]);
}

#[tokio::test]
async fn rotation_relinks_a_stamp_that_the_dump_holds_without_its_photo() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    app.execute_sql("UPDATE records SET photo_key = NULL").await;

    app.rotate_epoch();

    assert_eq!(client.pull_records().await, [stamp]);
}

#[tokio::test]
async fn rotation_relinks_a_photo_whose_upload_was_in_progress_during_the_dump() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    // A real restore stops every instance. This one keeps running, so its clock must precede the
    // due time, or its deletion job could remove the photo before the rotation.
    app.advance_clock(TimeDelta::days(-2));
    app.execute_sql(
        "INSERT INTO media_deletions (user_id, photo_key, due_at)
         SELECT user_id, photo_key, now() - interval '1 day' FROM records;
         UPDATE records SET photo_key = NULL",
    )
    .await;

    app.rotate_epoch();

    client.get(&get_photo_path(&stamp)).await.expect_status(200);
}

#[tokio::test]
async fn upload_succeeds_if_a_rotation_links_its_photo_first() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;
    let mut transaction = app.lock_users().await;
    let link_photo = async {
        app.wait_for_lock_waiters(1).await;
        sqlx::query(
            "WITH queued AS (DELETE FROM media_deletions RETURNING photo_key)
             UPDATE records SET photo_key = queued.photo_key FROM queued",
        )
        .execute(&mut *transaction)
        .await
        .unwrap();
        transaction.commit().await.unwrap();
    };

    let (upload, ()) = tokio::join!(client.upload_photo(&stamp), link_photo);

    upload.expect_status(200);
    assert_eq!(app.count_rows("media_deletions").await, 0);
}

#[tokio::test]
async fn photo_that_a_device_uploaded_again_is_not_replaced() {
    let (app, client, stamp) = spawn_restored_app().await;
    client.store_record(&stamp).await;
    client.upload_photo(&stamp).await.expect_status(200);
    let expected = client.pull_records().await;

    app.run_jobs().await;

    assert_eq!(client.pull_records().await, expected);
}

#[tokio::test]
async fn photo_that_lost_a_file_is_not_relinked() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    std::fs::remove_file(&app.list_media_files()[0]).unwrap();
    restore_empty_diary(&app).await;
    client.store_record(&stamp).await;

    app.run_jobs().await;

    assert_eq!(client.pull_records().await, [clear_photo_key(&stamp)]);
}

#[tokio::test]
async fn same_stamp_id_in_another_account_gets_no_photo() {
    let (app, _owner, stamp) = spawn_restored_app().await;
    let other = app.sign_in(OTHER_EMAIL).await;
    other.store_record(&stamp).await;

    app.run_jobs().await;

    assert_eq!(other.pull_records().await, [clear_photo_key(&stamp)]);
}

#[tokio::test]
async fn pushed_purge_deletes_the_unreferenced_photo() {
    let (app, client, stamp) = spawn_restored_app().await;

    client
        .store_record(&build_tombstone(&stamp, LATER_TIME))
        .await;

    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn purge_job_deletes_the_unreferenced_photo() {
    let (app, client, stamp) = spawn_restored_app().await;
    client
        .store_record(&build_deleted_stamp(&stamp, LATER_TIME))
        .await;
    client.upload_photo(&stamp).await.expect_status(200);
    app.execute_sql("UPDATE records SET purge_at = now() - interval '1 day'")
        .await;

    app.run_jobs().await;

    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn stamp_that_is_revived_after_a_purge_gets_no_photo() {
    let (app, client, stamp) = spawn_restored_app().await;
    let revived = edit_caption(&stamp, "Revived", LATEST_TIME);
    let versions = [build_tombstone(&stamp, LATER_TIME), revived.clone()];
    client.push_records(&versions).await.expect_status(200);

    app.run_jobs().await;

    assert_eq!(client.pull_records().await, [clear_photo_key(&revived)]);
}

#[tokio::test]
async fn rotation_does_not_relink_a_purged_photo_that_awaits_deletion() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    // The state after a purge, a failed deletion and an edit that revived the stamp.
    app.execute_sql(
        "INSERT INTO media_deletions (user_id, photo_key, due_at, reason)
         SELECT user_id, photo_key, now() + interval '1 minute', 'discarded' FROM records;
         UPDATE records SET photo_key = NULL",
    )
    .await;

    app.rotate_epoch();

    assert_eq!(client.pull_records().await, [clear_photo_key(&stamp)]);
}
