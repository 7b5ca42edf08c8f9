use crate::support::*;

const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;

#[tokio::test]
async fn every_record_type_returns_as_pushed() {
    let (_app, client) = spawn_signed_in_app().await;
    let user = client.get_user().await;
    let records = RECORD_TYPES.map(|record_type| build_record_for_user(record_type, &user));

    let result = client.push_records(&records).await.expect_json(200);

    let keys = records.each_ref().map(get_record_key);
    assert_eq!(
        result,
        json!({ "accepted": keys, "conflicts": [], "rejected": [] })
    );
    assert_eq!(client.pull_records().await, records);
}

#[tokio::test]
async fn later_edit_wins() {
    let (_app, client) = spawn_signed_in_app().await;
    let edited = edit_caption(&client.create_stamp().await, "Sunny walk", LATER_TIME);

    client.store_record(&edited).await;

    assert_eq!(client.pull_records().await, [edited]);
}

#[tokio::test]
async fn earlier_or_tied_edit_gets_the_server_copy_as_a_conflict() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;

    for updated_at in [EARLIER_TIME, BASE_TIME] {
        let reply = client
            .push_records(&[edit_caption(&stamp, "Stale", updated_at)])
            .await;
        let expected = json!({ "accepted": [], "conflicts": [stamp], "rejected": [] });
        assert_eq!(reply.expect_json(409), expected);
    }
    assert_eq!(client.pull_records().await, [stamp]);
}

#[tokio::test]
async fn instants_are_compared_as_time_not_as_text() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = edit_caption(&build_record("stamp"), "Newest", LATER_TIME);
    client.store_record(&stamp).await;

    for updated_at in ["2026-03-14T10:00:00Z", "2026-03-14T11:00:00.000+02:00"] {
        client
            .push_records(&[edit_caption(&stamp, "Stale", updated_at)])
            .await
            .expect_status(409);
    }
}

#[tokio::test]
async fn identical_push_is_accepted_and_changes_nothing() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    let cursor = client.get_cursor().await;

    let without_key = replace_field(&stamp, "/data/photoRemoteKey", Value::Null);
    client
        .store_record(&replace_field(&without_key, "/data/cropRect/h", 1))
        .await;

    assert_eq!(client.get_cursor().await, cursor);
}

#[tokio::test]
async fn tombstone_beats_an_earlier_edit() {
    let (_app, client) = spawn_signed_in_app().await;
    let album = build_record("album");
    let tombstone = build_tombstone(&album, LATER_TIME);
    client.store_record(&tombstone).await;

    let result = client.push_records(&[album]).await.expect_json(409);

    assert_eq!(result["conflicts"], json!([tombstone]));
}

#[tokio::test]
async fn purged_stamp_wins_a_tie_in_either_order() {
    let (_app, client) = spawn_signed_in_app().await;
    let deleted = build_deleted_stamp(&build_record("stamp"), BASE_TIME);
    let purged = build_tombstone(&deleted, BASE_TIME);
    client.store_record(&deleted).await;

    client.store_record(&purged).await;
    let result = client.push_records(&[deleted]).await.expect_json(409);

    assert_eq!(result["conflicts"], json!([purged]));
}

#[tokio::test]
async fn tombstone_of_another_type_loses_a_tie() {
    let (_app, client) = spawn_signed_in_app().await;
    let album = build_record("album");
    client.store_record(&album).await;

    client
        .push_records(&[build_tombstone(&album, BASE_TIME)])
        .await
        .expect_status(409);
}

#[tokio::test]
async fn later_edit_revives_a_purged_stamp_without_its_photo() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;
    client
        .store_record(&build_tombstone(&stamp, BASE_TIME))
        .await;

    let revived = edit_caption(&stamp, "Back again", LATER_TIME);
    client.store_record(&revived).await;

    let expected = replace_field(&revived, "/data/photoRemoteKey", Value::Null);
    assert_eq!(client.pull_records().await, [expected]);
}

#[tokio::test]
async fn conflicts_and_rejections_do_not_block_the_batch() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;
    let stale = edit_caption(&stamp, "Stale", EARLIER_TIME);
    let invalid = replace_field(&build_record("wall"), "/data/name", "");
    let album = build_record("album");

    let result = client
        .push_records(&[stale, invalid.clone(), album.clone()])
        .await
        .expect_json(409);

    let rejection = json!({
        "type": "wall", "id": invalid["id"], "code": "invalid_record",
        "message": "the grapheme count of name must be between 1 and 40, got 0",
    });
    let accepted = [get_record_key(&album)];
    assert_eq!(
        result,
        json!({ "accepted": accepted, "conflicts": [stamp], "rejected": [rejection] })
    );
    assert_eq!(client.pull_records().await, [stamp, album]);
}

#[tokio::test]
async fn id_repeated_in_a_batch_keeps_its_latest_version() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = build_record("stamp");
    let latest = edit_caption(&stamp, "Latest", LATER_TIME);

    client
        .push_records(&[stamp.clone(), latest.clone(), stamp])
        .await
        .expect_status(409);

    assert_eq!(client.pull_records().await, [latest]);
}

#[tokio::test]
async fn records_of_two_types_can_share_an_id() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;
    let album = replace_field(&build_record("album"), "/id", stamp["id"].clone());

    client.store_record(&album).await;

    assert_eq!(client.pull_records().await, [stamp, album]);
}

#[tokio::test]
async fn pushed_photo_key_is_ignored() {
    let (_app, client) = spawn_signed_in_app().await;
    let edited = edit_caption(&client.create_stamp_with_photo().await, "null", LATER_TIME);
    let new_stamp = build_record("stamp");

    for stamp in [&edited, &new_stamp] {
        client
            .store_record(&replace_field(stamp, "/data/photoRemoteKey", "chosen"))
            .await;
    }

    assert_eq!(client.pull_records().await, [edited, new_stamp]);
}

#[tokio::test]
async fn push_takes_at_most_500_records() {
    let (_app, client) = spawn_signed_in_app().await;

    client
        .push_records(&build_records("page", 501))
        .await
        .expect_error(400, "invalid_request");
    client
        .push_records(&build_records("page", 500))
        .await
        .expect_status(200);

    assert_eq!(client.pull_records().await.len(), 500);
}

#[tokio::test]
async fn empty_push_is_accepted() {
    let (_app, client) = spawn_signed_in_app().await;

    client.push_records(&[]).await.expect_status(200);
}

#[tokio::test]
async fn body_is_at_most_2_mib() {
    let (_app, client) = spawn_signed_in_app().await;
    let mut body = br#"{"records":[]}"#.to_vec();

    body.resize(MAX_BODY_BYTES, b' ');
    client.push_text(body.clone()).await.expect_status(200);
    body.push(b' ');

    client
        .push_text(body)
        .await
        .expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn full_account_rejects_new_records_and_accepts_edits() {
    let (app, client) = spawn_signed_in_app().await;
    app.execute_sql("UPDATE users SET record_count = 499998")
        .await;
    let edited = edit_caption(&client.create_stamp().await, "Edited", LATER_TIME);
    let albums = build_records("album", 2);

    let batch = [albums[0].clone(), albums[1].clone(), edited.clone()];
    let result = client.push_records(&batch).await.expect_json(200);

    assert_eq!(
        result["accepted"],
        json!([get_record_key(&albums[0]), get_record_key(&edited)])
    );
    assert_eq!(result["rejected"][0]["code"], "quota_exceeded");
}

#[tokio::test]
async fn one_batch_stores_new_and_changed_records() {
    let (_app, client) = spawn_signed_in_app().await;
    let mut records = build_records("album", 2);
    client.store_record(&records[0]).await;
    records[0]["updatedAt"] = "2099-01-01T00:00:00.000Z".into();

    client.push_records(&records).await.expect_status(200);

    assert_eq!(client.pull_records().await, records);
}
