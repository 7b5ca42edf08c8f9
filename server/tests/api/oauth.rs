use std::collections::HashMap;

use chrono::TimeDelta;
use reqwest::Method;

use crate::support::*;

const REDIRECT_URI: &str = "stamplet://sign-in";
// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

async fn open_page(app: &TestApp, overrides: &[(&'static str, &'static str)]) -> Reply {
    let mut query = HashMap::from([
        ("response_type", "code"),
        ("client_id", "stamplet"),
        ("redirect_uri", REDIRECT_URI),
        ("code_challenge", CODE_CHALLENGE),
        ("code_challenge_method", "S256"),
    ]);
    query.extend(overrides.iter().copied());
    let request = app
        .instance
        .client
        .build_request(Method::GET, "/auth/authorize");
    send_request(request.query(&query)).await
}

async fn request_authorization(client: &Client, redirect_uri: &str) -> Reply {
    let body = json!({ "redirectUri": redirect_uri, "codeChallenge": CODE_CHALLENGE });
    client.post("/auth/authorize", body).await
}

async fn create_token_form(client: &Client) -> Value {
    let body = request_authorization(client, REDIRECT_URI)
        .await
        .expect_json(200);
    json!({
        "grant_type": "authorization_code", "client_id": "stamplet",
        "code": body["authorizationCode"], "redirect_uri": REDIRECT_URI,
        "code_verifier": CODE_VERIFIER,
    })
}

async fn exchange_code(app: &TestApp, form: &Value) -> Reply {
    send_request(
        app.instance
            .client
            .build_request(Method::POST, "/auth/token")
            .form(form),
    )
    .await
}

#[tokio::test]
async fn page_forbids_inline_code_and_framing() {
    let app = spawn_app().await;

    let page = open_page(&app, &[]).await.expect_status(200);

    let policy = page.headers["Content-Security-Policy"].to_str().unwrap();
    assert!(policy.contains("default-src 'none'") && policy.contains("frame-ancestors 'none'"));
    assert!(!policy.contains("unsafe"));
}

#[tokio::test]
async fn every_asset_of_the_page_is_served() {
    let app = spawn_app().await;
    let get_asset = async |name: &str| {
        app.instance
            .client
            .get(&format!("/auth/assets/{name}"))
            .await
            .expect_status(200)
    };
    let page = open_page(&app, &[]).await.get_text();
    let style_sheet = get_asset("sign-in.css").await.get_text();

    let references: Vec<_> = (page.split("\"assets/").skip(1))
        .chain(style_sheet.split("url(\"").skip(1))
        .collect();

    assert_eq!(references.len(), 7);
    for reference in references {
        get_asset(reference.split_once('"').unwrap().0).await;
    }
}

#[tokio::test]
async fn page_escapes_the_state() {
    let app = spawn_app().await;

    let page = open_page(&app, &[("state", "\"><b>")])
        .await
        .expect_status(200)
        .get_text();

    assert!(
        page.contains("data-state=\"&#34;&#62;&#60;b&#62;\""),
        "page: {page}"
    );
}

#[tokio::test]
async fn page_names_the_invalid_parameter_and_offers_no_form() {
    let app = spawn_app().await;

    for (name, value) in [
        ("response_type", "token"),
        ("client_id", "other"),
        ("redirect_uri", "stamplet://sign-in/other"),
        ("code_challenge", "short"),
        ("code_challenge_method", "plain"),
    ] {
        let page = open_page(&app, &[(name, value)])
            .await
            .expect_status(400)
            .get_text();
        assert!(
            page.contains(name) && !page.contains("<form"),
            "parameter: {name}"
        );
    }
}

#[tokio::test]
async fn authorization_accepts_only_the_configured_redirect_uris() {
    let allowlist = "exp://127.0.0.1:8081/--/sign-in, http://localhost:8081/sign-in";
    let app = spawn_app_with(&[("AUTH_REDIRECT_URIS", allowlist)]).await;
    let client = app.sign_in(EMAIL).await;

    for redirect_uri in allowlist.split(", ") {
        request_authorization(&client, redirect_uri)
            .await
            .expect_status(200);
    }
    request_authorization(&client, REDIRECT_URI)
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn exchange_returns_a_token_for_the_same_session() {
    let (app, page_client) = spawn_signed_in_app().await;
    let form = create_token_form(&page_client).await;

    let body = exchange_code(&app, &form).await.expect_json(200);

    assert_eq!(body["token_type"], "Bearer");
    assert_eq!(body["user"], page_client.get_user().await);
    page_client
        .with_token(&body["access_token"])
        .delete("/auth/session")
        .await
        .expect_status(204);
    page_client.get("/account").await.expect_status(401);
}

#[tokio::test]
async fn authorization_code_is_single_use() {
    let (app, client) = spawn_signed_in_app().await;
    let form = create_token_form(&client).await;
    exchange_code(&app, &form).await.expect_status(200);

    assert_eq!(
        exchange_code(&app, &form).await.expect_json(400)["error"],
        "invalid_grant"
    );
}

#[tokio::test]
async fn authorization_code_expires_after_sixty_seconds() {
    let (app, client) = spawn_signed_in_app().await;
    let forms = [
        create_token_form(&client).await,
        create_token_form(&client).await,
    ];

    app.advance_clock(TimeDelta::seconds(59));
    exchange_code(&app, &forms[0]).await.expect_status(200);
    app.advance_clock(TimeDelta::seconds(1));

    assert_eq!(
        exchange_code(&app, &forms[1]).await.expect_json(400)["error"],
        "invalid_grant"
    );
}

#[tokio::test]
async fn exchange_reports_each_wrong_field_in_oauth_form() {
    let (app, client) = spawn_signed_in_app().await;

    for (pointer, value, expected_error) in [
        ("/grant_type", json!("password"), "unsupported_grant_type"),
        ("/client_id", json!("other"), "invalid_client"),
        ("/code", json!("unknown\0"), "invalid_grant"),
        ("/redirect_uri", json!("stamplet://other"), "invalid_grant"),
        ("/code_verifier", json!(CODE_CHALLENGE), "invalid_grant"),
        ("", json!({}), "invalid_request"),
    ] {
        let form = replace_field(&create_token_form(&client).await, pointer, value);
        assert_eq!(
            exchange_code(&app, &form).await.expect_json(400)["error"],
            expected_error
        );
    }
}
