use reqwest::Method;

use crate::support::*;

async fn send_preflight(app: &TestApp, origin: &str) -> Reply {
    let request = app
        .instance
        .client
        .build_request(Method::OPTIONS, "/sync/records");
    let request = request
        .header("Origin", origin)
        .header("Access-Control-Request-Method", "PUT");
    send_request(request.header("Access-Control-Request-Headers", "authorization")).await
}

#[tokio::test]
async fn health_follows_the_database() {
    let app = spawn_app().await;
    let client = &app.instance.client;
    client.get("/health").await.expect_status(200);

    app.database.disconnect_clients().await;
    client
        .get("/health")
        .await
        .expect_error(503, "service_unavailable");
    app.database.allow_connections(true).await;

    client.get("/health").await.expect_status(200);
}

#[tokio::test]
async fn database_outage_does_not_refuse_the_token() {
    let (app, client) = spawn_signed_in_app().await;

    app.database.disconnect_clients().await;

    let message = client
        .get("/account")
        .await
        .expect_error(503, "service_unavailable");
    assert!(!message.contains("database"), "message: {message}");
    client.open_socket().await.expect_close(1011).await;
}

#[tokio::test]
async fn json_route_refuses_another_content_type() {
    let (_app, client) = spawn_signed_in_app().await;
    let request = client.build_request(Method::PUT, "/sync/records");

    let reply = send_request(request.body("{}")).await;

    reply.expect_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn malformed_json_is_an_invalid_request() {
    let (_app, client) = spawn_signed_in_app().await;

    for body in [&b"{"[..], b"{\"records\":[\"\xFF\"]}"] {
        client
            .push_text(body)
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn events_route_needs_a_websocket_handshake() {
    let (_app, client) = spawn_signed_in_app().await;

    let reply = client.get("/sync/events").await;

    reply.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn unknown_path_or_method_is_not_found() {
    let (_app, client) = spawn_signed_in_app().await;

    for reply in [client.get("/unknown").await, client.delete("/health").await] {
        reply.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn responses_are_not_cached() {
    let (_app, client) = spawn_signed_in_app().await;
    let photo_path = get_photo_path(&client.create_stamp_with_photo().await);

    for path in ["/account", "/sync/records", &photo_path] {
        assert_eq!(client.get(path).await.headers["Cache-Control"], "no-store");
    }
}

#[tokio::test]
async fn cors_allows_only_the_configured_origins() {
    let app = spawn_app_with(&[("CORS_ALLOWED_ORIGINS", "http://localhost:8081/")]).await;

    let allowed = send_preflight(&app, "http://localhost:8081").await;
    let refused = send_preflight(&app, "http://localhost:9000").await;

    assert_eq!(
        allowed.headers["Access-Control-Allow-Origin"],
        "http://localhost:8081"
    );
    assert!(!refused.headers.contains_key("Access-Control-Allow-Origin"));
}

#[tokio::test]
async fn connection_closes_only_after_a_body_above_16_kib() {
    let (_app, client) = spawn_signed_in_app().await;
    let build_body = |byte_count: usize| format!("{:byte_count$}", r#"{"records":[]}"#);

    let at_limit = client.push_text(build_body(16 * 1024)).await;
    let above_limit = client.push_text(build_body(16 * 1024 + 1)).await;

    assert_eq!(at_limit.expect_status(200).headers.get("Connection"), None);
    assert_eq!(
        above_limit.expect_status(200).headers["Connection"],
        "close"
    );
}
