use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::TimeDelta;

use crate::support::*;

#[tokio::test]
async fn session_expires_after_ninety_days() {
    let (app, client) = spawn_signed_in_app().await;

    app.advance_clock(TimeDelta::days(90) - TimeDelta::seconds(1));
    client.get("/account").await.expect_status(200);
    app.advance_clock(TimeDelta::seconds(1));

    client
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn refresh_extends_the_session() {
    let (app, client) = spawn_signed_in_app().await;
    app.advance_clock(TimeDelta::days(89));

    let body = client
        .post("/auth/refresh", json!({}))
        .await
        .expect_json(200);
    app.advance_clock(TimeDelta::days(89));

    client
        .with_token(&body["token"])
        .get("/account")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn expired_token_is_refused_while_its_session_is_active() {
    let app = spawn_app().await;
    app.advance_clock(TimeDelta::days(-91));

    let client = app.sign_in(EMAIL).await;

    client
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_revokes_every_token_of_that_session_only() {
    let (app, phone) = spawn_signed_in_app().await;
    let tablet = app.sign_in(EMAIL).await;
    app.advance_clock(TimeDelta::days(1));
    let refreshed = phone
        .post("/auth/refresh", json!({}))
        .await
        .expect_json(200);

    phone.delete("/auth/session").await.expect_status(204);

    phone.get("/account").await.expect_status(401);
    phone
        .with_token(&refreshed["token"])
        .get("/account")
        .await
        .expect_status(401);
    tablet.get("/account").await.expect_status(200);
}

#[tokio::test]
async fn token_without_a_valid_signature_is_refused() {
    let (_app, client) = spawn_signed_in_app().await;
    let parts: Vec<&str> = client.token.as_ref().unwrap().split('.').collect();
    let unsigned_header = BASE64_URL_SAFE_NO_PAD.encode(r#"{"alg":"none","typ":"JWT"}"#);
    let wrong_signature = BASE64_URL_SAFE_NO_PAD.encode([0; 32]);

    for token in [
        format!("{unsigned_header}.{}.", parts[1]),
        format!("{}.{}.{wrong_signature}", parts[0], parts[1]),
        "not a token".to_owned(),
    ] {
        client
            .with_token(&json!(token))
            .get("/account")
            .await
            .expect_error(401, "unauthorized");
    }
}
