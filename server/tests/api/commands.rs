use std::collections::HashMap;

use reqwest::Method;

use crate::support::*;

#[test]
fn committed_openapi_document_is_current() {
    let document = run_command(&mut build_command(&HashMap::new(), &["print-openapi"])).unwrap();

    let is_current = document == include_str!("../../openapi.json");

    assert!(
        is_current,
        "server/openapi.json is stale; run `npm run generate:api`"
    );
}

#[tokio::test]
async fn missing_setting_stops_the_server_and_is_named() {
    let app = spawn_app().await;

    for name in [
        "DATABASE_URL",
        "JWT_SECRET",
        "SMTP_URL",
        "MAIL_FROM",
        "MEDIA_STORE_URL",
    ] {
        let error = run_command(build_command(&app.variables, &["serve"]).env_remove(name));
        assert_eq!(error, Err(format!("error: {name} is not set\n")));
    }
}

#[tokio::test]
async fn invalid_setting_stops_the_server_and_is_named_without_its_secret() {
    let app = spawn_app().await;
    let used_address = app.instance.client.base_url.trim_start_matches("http://");

    for (name, value) in [
        ("DATABASE_URL", "hunter2"),
        ("JWT_SECRET", "hunter2 padded to only 31 bytes"),
        ("SMTP_URL", "imap://sam:hunter2@127.0.0.1"),
        ("MAIL_FROM", "Stamplet"),
        ("MEDIA_STORE_URL", "memory:///"),
        ("MEDIA_STORE_URL", "file://relative/path"),
        ("BIND_ADDRESS", "8080"),
        ("BIND_ADDRESS", used_address),
        ("REQUEST_BODY_TIMEOUT_SECONDS", "0"),
        ("AUTH_REDIRECT_URIS", "sign-in"),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("TRUSTED_PROXIES", "proxy"),
    ] {
        let mut command = build_command(&app.variables, &["serve"]);
        let error = run_command(command.env(name, value)).unwrap_err();
        assert!(
            error.contains(name) && !error.contains("hunter2"),
            "{name}: {error}"
        );
    }
}

fn grant_year(app: &TestApp, email: &str) -> Result<String, String> {
    let arguments = ["grant-membership", "--email", email, "--product", "yearly"];
    run_command(&mut build_command(&app.variables, &arguments))
}

#[tokio::test]
async fn grant_membership_activates_the_account() {
    let (app, client) = spawn_signed_in_app().await;

    let output = grant_year(&app, "Sam@Example.com").unwrap();

    let entitlement = client.get_entitlement().await;
    assert_eq!(
        json!([entitlement["status"], entitlement["productId"]]),
        json!(["active", "yearly"])
    );
    assert!(
        output.contains(entitlement["expiresAt"].as_str().unwrap()),
        "output: {output}"
    );
}

#[tokio::test]
async fn grant_membership_fails_for_an_unknown_address() {
    let app = spawn_app().await;

    let error = grant_year(&app, EMAIL).unwrap_err();

    assert_eq!(
        error,
        format!("error: no account has the address {EMAIL}\n")
    );
}

#[tokio::test]
async fn sigterm_closes_sockets_and_finishes_requests_in_progress() {
    let (app, client) = spawn_signed_in_app().await;
    let (mut process, process_client) = ServerProcess::start(&app.variables).await;
    let process_client = process_client.with_token(&json!(client.token));
    let mut socket = process_client.subscribe_to_changes().await;
    let transaction = app.lock_users().await;

    let stop_server = async {
        app.wait_for_lock_waiters(1).await;
        process.send_sigterm();
        socket.expect_close(1012).await;
        transaction.rollback().await.unwrap();
    };
    let (stamp, ()) = tokio::join!(process_client.create_stamp(), stop_server);

    drop(socket);
    assert!(process.wait_for_exit().success());
    assert_eq!(client.pull_records().await, [stamp]);
}

#[tokio::test]
async fn log_holds_no_personal_data() {
    let app = spawn_app_with(&[("TRUSTED_PROXIES", "127.0.0.1")]).await;
    let (mut process, client) = ServerProcess::start(&app.variables).await;

    client.request_code(EMAIL).await.expect_status(204);
    let code = app.smtp.get_latest_code(EMAIL);
    let client =
        client.with_token(&client.verify_code(EMAIL, &code).await.expect_json(200)["token"]);
    let photo_path = get_photo_path(&client.create_stamp_with_photo().await);
    client.get(&photo_path).await.expect_status(200);
    client
        .post("/billing/purchases", json!("Rainy walk"))
        .await
        .expect_status(400);
    let page_request = client.build_request(Method::GET, "/auth/authorize?state=private-state");
    send_request(page_request.header("X-Forwarded-For", "192.0.2.1")).await;
    app.smtp.set_refusing(true);
    client.request_code(EMAIL).await.expect_status(503);
    process.send_sigterm();
    process.wait_for_exit();

    // Each line starts with a time, whose six decimals could equal the code.
    let log = process.read_log();
    let log: String = log
        .lines()
        .filter_map(|line| Some(line.split_once(' ')?.1))
        .collect();
    assert!(
        log.contains("/media/{key}") && log.contains("status 451"),
        "log: {log}"
    );
    let token = client.token.as_ref().unwrap();
    for secret in [
        EMAIL,
        &code,
        token,
        "Rainy",
        "private-state",
        "192.0.2.1",
        &photo_path,
    ] {
        assert!(!log.contains(secret), "the log contains {secret}: {log}");
    }
    assert_eq!(
        log.matches("127.0.0.1").count(),
        1,
        "only the bind address may appear: {log}"
    );
}
