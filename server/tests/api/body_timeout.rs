use std::io::{Read, Write};
use std::net::TcpStream;
use std::time::Duration;

use crate::support::*;

const BODY_TIMEOUT: Duration = Duration::from_secs(2);
const JSON_TYPE: &str = "application/json";

async fn spawn_app_with_short_timeout() -> (TestApp, Client) {
    let seconds = BODY_TIMEOUT.as_secs().to_string();
    let app = spawn_app_with(&[("REQUEST_BODY_TIMEOUT_SECONDS", &seconds)]).await;
    let client = app.sign_in(EMAIL).await;
    (app, client)
}

/// Sends the head of a request that declares a body of `byte_count` bytes.
fn send_head(client: &Client, route: &str, content_type: &str, byte_count: usize) -> TcpStream {
    let mut stream = TcpStream::connect(client.base_url.trim_start_matches("http://")).unwrap();
    stream.set_read_timeout(Some(WAIT_TIMEOUT)).unwrap();
    let token = client.token.as_ref().unwrap();
    write!(
        stream,
        "{route} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {token}\r\n\
         Content-Type: {content_type}\r\nContent-Length: {byte_count}\r\n\r\n"
    )
    .unwrap();
    stream
}

fn read_until_closed(mut stream: TcpStream) -> String {
    let mut response = String::new();
    stream
        .read_to_string(&mut response)
        .expect("the connection is still open");
    response
}

async fn expect_timeout_after(route: &str, content_type: &str, body_prefix: &str) {
    let (_app, client) = spawn_app_with_short_timeout().await;
    let mut stream = send_head(&client, route, content_type, 1000);

    stream.write_all(body_prefix.as_bytes()).unwrap();

    let response = read_until_closed(stream);
    assert!(
        response.starts_with("HTTP/1.1 408") && response.contains("request_timeout"),
        "response: {response}"
    );
}

#[tokio::test]
async fn stalled_push_times_out() {
    expect_timeout_after("PUT /sync/records", JSON_TYPE, r#"{"records":["#).await;
}

#[tokio::test]
async fn stalled_upload_times_out() {
    let body_prefix = "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nJPEG";
    expect_timeout_after(
        "POST /media",
        "multipart/form-data; boundary=b",
        body_prefix,
    )
    .await;
}

#[tokio::test]
async fn body_that_never_starts_times_out() {
    expect_timeout_after("POST /auth/token", "application/x-www-form-urlencoded", "").await;
}

#[tokio::test]
async fn stalled_body_that_the_route_does_not_read_closes_the_connection() {
    let (_app, client) = spawn_app_with_short_timeout().await;

    let response = read_until_closed(send_head(&client, "GET /health", JSON_TYPE, 1000));

    assert!(response.starts_with("HTTP/1.1 200"), "response: {response}");
}

#[tokio::test]
async fn progressing_body_can_take_longer_than_the_timeout() {
    let (_app, client) = spawn_app_with_short_timeout().await;
    // Above 16 KiB, so that the server closes the connection after its response.
    let body = format!("{:20000}", r#"{"records":[]}"#);
    let mut stream = send_head(&client, "PUT /sync/records", JSON_TYPE, body.len());

    for chunk in body.as_bytes().chunks(body.len() / 20) {
        tokio::time::sleep(BODY_TIMEOUT / 10).await;
        stream.write_all(chunk).unwrap();
    }

    let response = read_until_closed(stream);
    assert!(response.starts_with("HTTP/1.1 200"), "response: {response}");
}

#[tokio::test]
async fn idle_websocket_stays_open() {
    let (_app, client) = spawn_app_with_short_timeout().await;
    let mut socket = client.subscribe_to_changes().await;
    tokio::time::sleep(BODY_TIMEOUT * 2).await;

    client.create_stamp().await;

    socket.expect_event("changed").await;
}
