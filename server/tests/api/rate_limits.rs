use chrono::TimeDelta;
use reqwest::Method;

use crate::support::*;

/// Sends a wrong code for an unused address, as if through a proxy.
async fn fail_verification(app: &TestApp, forwarded_for: &str) -> Reply {
    let body = json!({ "email": format!("{}@example.com", uuid::Uuid::new_v4()), "code": "0" });
    let request = app
        .instance
        .client
        .build_request(Method::POST, "/auth/verify");
    send_request(request.header("X-Forwarded-For", forwarded_for).json(&body)).await
}

async fn exhaust_network_limit(app: &TestApp, forwarded_for: &str) {
    for _ in 0..100 {
        fail_verification(app, forwarded_for)
            .await
            .expect_status(400);
    }
}

#[tokio::test]
async fn address_gets_five_codes_an_hour() {
    let app = spawn_app().await;
    for _ in 0..5 {
        app.receive_code(EMAIL).await;
    }

    app.advance_clock(TimeDelta::minutes(59));
    let reply = app.request_code("SAM@example.com").await;
    assert_eq!(reply.headers["Retry-After"], "60");
    reply.expect_error(429, "rate_limited");
    app.request_code(OTHER_EMAIL).await.expect_status(204);

    app.advance_clock(TimeDelta::minutes(1));
    app.request_code(EMAIL).await.expect_status(204);
}

#[tokio::test]
async fn failed_deliveries_do_not_count_against_the_address() {
    let app = spawn_app().await;
    app.smtp.set_refusing(true);
    for _ in 0..6 {
        app.request_code(EMAIL).await.expect_status(503);
    }
    app.smtp.set_refusing(false);

    app.request_code(EMAIL).await.expect_status(204);
}

#[tokio::test]
async fn address_gets_twenty_failed_attempts_a_day() {
    let app = spawn_app().await;
    for _ in 0..19 {
        app.verify_code(EMAIL, "wrong").await.expect_status(400);
    }
    app.sign_in(EMAIL).await;
    app.verify_code(EMAIL, "wrong").await.expect_status(400);

    app.advance_clock(TimeDelta::hours(23));
    let code = app.receive_code(EMAIL).await;
    app.verify_code(EMAIL, &code)
        .await
        .expect_error(429, "rate_limited");

    app.advance_clock(TimeDelta::hours(1));
    app.sign_in(EMAIL).await;
}

#[tokio::test]
async fn network_gets_one_hundred_codes_an_hour() {
    let app = spawn_app().await;
    let emails: Vec<_> = (0..100)
        .map(|index| format!("user{index}@example.com"))
        .collect();
    for chunk in emails.chunks(4) {
        futures_util::future::join_all(chunk.iter().map(|email| app.receive_code(email))).await;
    }

    app.request_code(EMAIL)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = spawn_app().await;
    exhaust_network_limit(&app, "192.0.2.1").await;

    fail_verification(&app, "192.0.2.2")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn trusted_proxy_gives_each_client_its_own_limit() {
    let app = spawn_app_with(&[("TRUSTED_PROXIES", "127.0.0.1, 198.51.100.1")]).await;
    exhaust_network_limit(&app, "192.0.2.1").await;

    for (forwarded_for, expected_status) in [
        ("192.0.2.2", 400),
        ("192.0.2.1:50000", 429),
        ("::ffff:192.0.2.1", 429),
        ("192.0.2.2, 192.0.2.1", 429),
        ("192.0.2.1, 198.51.100.1", 429),
    ] {
        fail_verification(&app, forwarded_for)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn ipv6_addresses_of_one_network_share_a_limit() {
    let app = spawn_app_with(&[("TRUSTED_PROXIES", "127.0.0.1")]).await;
    exhaust_network_limit(&app, "2001:db8:0:1::1").await;

    fail_verification(&app, "2001:db8:0:1::2")
        .await
        .expect_status(429);
    fail_verification(&app, "2001:db8:0:2::1")
        .await
        .expect_status(400);
}
