use crate::support::*;

#[tokio::test]
async fn push_notifies_the_other_device() {
    let (app, phone) = spawn_signed_in_app().await;
    let mut socket = app.sign_in(EMAIL).await.subscribe_to_changes().await;

    phone.create_stamp().await;

    socket.expect_event("changed").await;
}

#[tokio::test]
async fn upload_notifies_the_other_device() {
    let (app, phone) = spawn_signed_in_app().await;
    let mut socket = app.sign_in(EMAIL).await.subscribe_to_changes().await;
    let stamp = phone.create_stamp().await;
    socket.expect_event("changed").await;

    phone.upload_photo(&stamp).await.expect_status(200);

    socket.expect_event("changed").await;
}

#[tokio::test]
async fn settings_change_notifies_the_other_device() {
    let (app, phone) = spawn_signed_in_app().await;
    let mut socket = app.sign_in(EMAIL).await.subscribe_to_changes().await;

    phone
        .update_user(json!({ "onboardingDone": true }))
        .await
        .expect_status(200);

    socket.expect_event("changed").await;
}

#[tokio::test]
async fn purchase_notifies_the_other_device() {
    let (app, phone) = spawn_signed_in_app().await;
    let mut socket = app.sign_in(EMAIL).await.subscribe_to_changes().await;

    phone.purchase_product("yearly").await.expect_status(200);

    socket.expect_event("changed").await;
}

#[tokio::test]
async fn change_reaches_a_socket_on_another_instance() {
    let (app, client) = spawn_signed_in_app().await;
    let other_instance = app.spawn_instance().await;
    let mut socket = other_instance
        .client
        .with_token(&json!(client.token))
        .subscribe_to_changes()
        .await;

    client.create_stamp().await;

    socket.expect_event("changed").await;
}

#[tokio::test]
async fn request_that_changes_nothing_sends_no_event() {
    let (app, client) = spawn_signed_in_app().await;
    let mut socket = client.subscribe_to_changes().await;
    let stamp = client.create_stamp().await;
    socket.expect_event("changed").await;

    client.store_record(&stamp).await;
    client
        .update_user(json!({ "onboardingDone": false }))
        .await
        .expect_status(200);

    // Notifications arrive in commit order, so this one marks the end of any earlier ones.
    let other_client = app.sign_in(OTHER_EMAIL).await;
    let mut other_socket = other_client.subscribe_to_changes().await;
    other_client.create_stamp().await;
    other_socket.expect_event("changed").await;
    socket.expect_no_event().await;
}

#[tokio::test]
async fn missing_invalid_or_revoked_token_closes_with_4401() {
    let (app, revoked_client) = spawn_signed_in_app().await;
    revoked_client
        .delete("/auth/session")
        .await
        .expect_status(204);

    for client in [
        &app.instance.client,
        &revoked_client.with_token(&json!("x")),
        &revoked_client,
    ] {
        client.open_socket().await.expect_close(4401).await;
    }
}

#[tokio::test]
async fn sign_out_closes_only_the_sockets_of_that_session() {
    let (app, phone) = spawn_signed_in_app().await;
    let mut phone_socket = phone.subscribe_to_changes().await;
    let mut tablet_socket = app.sign_in(EMAIL).await.subscribe_to_changes().await;

    phone.delete("/auth/session").await.expect_status(204);

    phone_socket.expect_close(4401).await;
    tablet_socket.expect_event("changed").await;
}

#[tokio::test]
async fn account_deletion_closes_the_sockets_of_other_devices() {
    let (app, phone) = spawn_signed_in_app().await;
    let mut tablet_socket = app.sign_in(EMAIL).await.subscribe_to_changes().await;

    phone.delete("/account").await.expect_status(204);

    tablet_socket.expect_close(4401).await;
}

#[tokio::test]
async fn oversized_message_closes_the_socket() {
    let app = spawn_app().await;

    let mut socket = app
        .instance
        .client
        .with_token(&json!("x".repeat(5000)))
        .open_socket()
        .await;

    socket.expect_close(1002).await;
}

#[tokio::test]
async fn lost_listener_connection_prompts_a_pull_and_resumes() {
    let (app, client) = spawn_signed_in_app().await;
    let mut socket = client.subscribe_to_changes().await;

    app.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN%'",
    )
    .await;

    socket.expect_event("changed").await;
    client.create_stamp().await;
    socket.expect_event("changed").await;
}

#[tokio::test]
async fn socket_survives_the_cleanup_of_closed_ones() {
    let (app, client) = spawn_signed_in_app().await;
    let mut socket = client.subscribe_to_changes().await;
    drop(client.subscribe_to_changes().await);
    app.run_jobs().await;

    client.create_stamp().await;

    socket.expect_event("changed").await;
}
