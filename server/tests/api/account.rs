use crate::support::*;

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let (_app, client) = spawn_signed_in_app().await;
    client
        .update_user(json!({ "locationPostmark": true }))
        .await
        .expect_status(200);

    let user = client
        .update_user(json!({ "onboardingDone": true }))
        .await
        .expect_json(200);

    assert_eq!(
        (&user["locationPostmark"], &user["onboardingDone"]),
        (&json!(true), &json!(true))
    );
    assert_eq!(client.get_user().await, user);
}

#[tokio::test]
async fn update_ignores_fields_that_the_user_cannot_set() {
    let (_app, client) = spawn_signed_in_app().await;
    let original = client.get_user().await;

    let user = client
        .update_user(json!({ "authSubject": OTHER_EMAIL }))
        .await
        .expect_json(200);

    assert_eq!(user, original);
}

#[tokio::test]
async fn update_rejects_a_value_that_is_not_boolean() {
    let (_app, client) = spawn_signed_in_app().await;

    let reply = client.update_user(json!({ "onboardingDone": "yes" })).await;

    reply.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn deletion_removes_records_photos_sessions_and_membership() {
    let (app, phone) = spawn_signed_in_app().await;
    let tablet = app.sign_in(EMAIL).await;
    phone.purchase_product("yearly").await.expect_status(200);
    phone.create_stamp_with_photo().await;
    let stamp = phone.create_stamp_with_photo().await;
    phone
        .store_record(&build_deleted_stamp(&stamp, LATER_TIME))
        .await;

    phone.delete("/account").await.expect_status(204);

    tablet.get("/account").await.expect_status(401);
    for table in ["users", "records", "sessions", "memberships"] {
        assert_eq!(app.count_rows(table).await, 0, "table: {table}");
    }
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn address_of_a_deleted_account_gets_a_new_empty_account() {
    let (app, client) = spawn_signed_in_app().await;
    let deleted_user = client.get_user().await;
    client.create_stamp().await;
    client.delete("/account").await.expect_status(204);

    let client = app.sign_in(EMAIL).await;

    assert_ne!(client.get_user().await["id"], deleted_user["id"]);
    assert_eq!(client.pull_records().await.len(), 0);
}

#[tokio::test]
async fn deletion_removes_the_staging_file_of_an_interrupted_write() {
    let (app, client) = spawn_signed_in_app().await;
    client.create_stamp_with_photo().await;
    let photo_file = &app.list_media_files()[0];
    std::fs::rename(photo_file, format!("{}#1", photo_file.display())).unwrap();

    client.delete("/account").await.expect_status(204);

    app.wait_for_photo_count(0).await;
}
