use std::cell::Cell;

use futures_util::future::join_all;

use crate::support::*;

/// Sends `request_count` requests at once and counts those that answer `status`.
async fn count_statuses(
    request_count: usize,
    status: u16,
    send: impl AsyncFn(usize) -> Reply,
) -> usize {
    let replies = join_all((0..request_count).map(|index| send(index))).await;
    assert!(replies.iter().all(|reply| reply.status < 500));
    replies
        .iter()
        .filter(|reply| reply.status == status)
        .count()
}

/// Queues `first` and then `second` behind the user's row lock, so that both pass every check that
/// precedes the lock and commit in that order.
async fn race_for_account_lock(
    app: &TestApp,
    first: impl Future<Output = Reply>,
    second: impl Future<Output = Reply>,
) -> (Reply, Reply) {
    let transaction = app.lock_users().await;
    let delayed_second = async {
        app.wait_for_lock_waiters(1).await;
        second.await
    };
    let release_lock = async {
        app.wait_for_lock_waiters(2).await;
        transaction.rollback().await.unwrap();
    };
    let (first, second, ()) = tokio::join!(first, delayed_second, release_lock);
    (first, second)
}

#[tokio::test]
async fn code_requests_share_one_limit_across_instances() {
    let app = spawn_app().await;
    let other_instance = app.spawn_instance().await;
    let clients = [&app.instance.client, &other_instance.client];

    let send = async |index: usize| clients[index % 2].request_code(EMAIL).await;

    assert_eq!(count_statuses(10, 204, send).await, 5);
    assert_eq!(app.smtp.list_emails().len(), 5);
}

#[tokio::test]
async fn simultaneous_wrong_codes_stop_at_the_daily_limit() {
    let app = spawn_app().await;

    let send = async |_| app.verify_code(EMAIL, "wrong").await;

    assert_eq!(count_statuses(30, 400, send).await, 20);
}

#[tokio::test]
async fn simultaneous_uses_of_one_code_create_one_session() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;

    assert_eq!(
        count_statuses(5, 200, async |_| app.verify_code(EMAIL, &code).await).await,
        1
    );
}

#[tokio::test]
async fn simultaneous_purchases_start_one_trial() {
    let (_app, client) = spawn_signed_in_app().await;

    assert_eq!(
        count_statuses(5, 200, async |_| client.purchase_product("yearly").await).await,
        1
    );
}

#[tokio::test]
async fn simultaneous_edits_keep_the_latest() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = build_record("stamp");
    let edits: Vec<Value> = (0..6)
        .rev()
        .map(|index| {
            edit_caption(
                &stamp,
                &index.to_string(),
                &format!("2026-03-14T10:00:0{index}.000Z"),
            )
        })
        .collect();

    count_statuses(edits.len(), 200, async |index| {
        client.push_records(&edits[index..=index]).await
    })
    .await;

    assert_eq!(client.pull_records().await, edits[..1]);
}

#[tokio::test]
async fn pulls_skip_no_record_of_concurrent_pushes() {
    let (_app, client) = spawn_signed_in_app().await;
    let mut cursor = client.get_cursor().await;
    let is_pushing = Cell::new(true);
    let push_batches = async {
        join_all((1..=4).map(async |batch_size| {
            for _ in 0..10 {
                client
                    .push_records(&build_records("page", batch_size * 5))
                    .await
                    .expect_status(200);
            }
        }))
        .await;
        is_pushing.set(false);
    };
    let pull_pages = async {
        let mut pulled = Vec::new();
        loop {
            let is_last_pull = !is_pushing.get();
            let mut page = client.pull_since(&cursor).await.expect_json(200);
            pulled.append(page["records"].as_array_mut().unwrap());
            cursor = page["cursor"].take();
            if is_last_pull {
                return pulled;
            }
        }
    };

    let ((), pulled) = tokio::join!(push_batches, pull_pages);

    assert_eq!(pulled.len(), 500);
    assert_eq!(pulled, client.pull_records().await);
}

#[tokio::test]
async fn caption_edited_during_an_upload_keeps_both() {
    let (app, client) = spawn_signed_in_app().await;
    let edits = [edit_caption(
        &client.create_stamp().await,
        "Edited",
        LATER_TIME,
    )];

    let (_, upload) = race_for_account_lock(
        &app,
        client.push_records(&edits),
        client.upload_photo(&edits[0]),
    )
    .await;

    let photo_key = upload.expect_json(200)["photoRemoteKey"].take();
    let expected = replace_field(&edits[0], "/data/photoRemoteKey", photo_key);
    assert_eq!(client.pull_records().await, [expected]);
}

#[tokio::test]
async fn stamp_purged_during_its_upload_leaves_no_photo() {
    let (app, client) = spawn_signed_in_app().await;
    let purges = [build_tombstone(&client.create_stamp().await, LATER_TIME)];

    let (_, upload) = race_for_account_lock(
        &app,
        client.push_records(&purges),
        client.upload_photo(&purges[0]),
    )
    .await;

    upload.expect_error(404, "not_found");
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn account_deleted_during_an_upload_leaves_no_photo() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;

    let (_, upload) =
        race_for_account_lock(&app, client.delete("/account"), client.upload_photo(&stamp)).await;

    upload.expect_error(401, "unauthorized");
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn account_deleted_during_a_push_leaves_no_record() {
    let (app, client) = spawn_signed_in_app().await;
    let records = build_records("album", 3);

    let (_, push) = race_for_account_lock(
        &app,
        client.delete("/account"),
        client.push_records(&records),
    )
    .await;

    push.expect_error(401, "unauthorized");
    assert_eq!(app.count_rows("records").await, 0);
}
