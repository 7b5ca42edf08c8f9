use chrono::TimeDelta;

use crate::support::*;

#[tokio::test]
async fn first_sign_in_creates_the_user() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;

    let body = app.verify_code(EMAIL, &code).await.expect_json(200);

    let expected_user = json!({
        "id": body["user"]["id"], "authSubject": EMAIL,
        "createdAt": app.get_time_after(TimeDelta::zero()),
        "locationPostmark": false, "onboardingDone": false,
        "syncEpoch": body["user"]["syncEpoch"],
    });
    assert_eq!(body["user"], expected_user);
    assert_eq!(
        app.instance
            .client
            .with_token(&body["token"])
            .get_user()
            .await,
        expected_user
    );
}

#[tokio::test]
async fn email_carries_the_code_in_subject_text_and_html() {
    let app = spawn_app().await;

    let code = app.receive_code(EMAIL).await;

    let email = &app.smtp.list_emails()[0];
    assert!(
        code.bytes().all(|byte| byte.is_ascii_digit()),
        "code: {code}"
    );
    assert_eq!(email.subject, format!("{code} is your Stamplet code"));
    assert!(email.html.contains(&format!(">{code}<")));
}

#[tokio::test]
async fn address_is_trimmed_and_lowercased() {
    let (app, first_device) = spawn_signed_in_app().await;
    app.request_code(" Sam@Example.com ")
        .await
        .expect_status(204);
    let code = app.smtp.get_latest_code(EMAIL);

    let reply = app.verify_code("SAM@example.COM", &code).await;

    assert_eq!(
        reply.expect_json(200)["user"],
        first_device.get_user().await
    );
}

#[tokio::test]
async fn whitespace_in_a_code_is_ignored() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;

    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    app.verify_code(EMAIL, &pasted_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn request_accepts_unusual_valid_addresses() {
    let app = spawn_app().await;

    for email in [
        "o'neil@example.com",
        "sam+diary@mail.example.co.uk",
        "a.b-c_d@example.com",
    ] {
        assert_eq!(
            app.sign_in(email).await.get_user().await["authSubject"],
            email
        );
    }
}

#[tokio::test]
async fn request_rejects_invalid_addresses_without_sending() {
    let app = spawn_app().await;
    let long_address = format!("sam@{}com", "example.".repeat(40));

    for email in [
        "",
        "sam",
        "sam@",
        "sam@example",
        "a b@example.com",
        "Sam <sam@example.com>",
        "sam@example.com, kim@example.com",
        "sam@example.com\r\nBcc: kim@example.com",
        "sam\0@example.com",
        &long_address,
    ] {
        app.request_code(email)
            .await
            .expect_error(400, "invalid_email");
    }
    assert_eq!(app.smtp.list_emails().len(), 0);
}

#[tokio::test]
async fn code_is_single_use() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;
    app.verify_code(EMAIL, &code).await.expect_status(200);

    app.verify_code(EMAIL, &code)
        .await
        .expect_error(400, "invalid_code");
}

#[tokio::test]
async fn code_works_only_for_its_address() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;

    app.verify_code(OTHER_EMAIL, &code)
        .await
        .expect_error(400, "invalid_code");
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let app = spawn_app().await;
    let first_code = app.receive_code(EMAIL).await;
    let mut second_code = first_code.clone();
    while second_code == first_code {
        second_code = app.receive_code(EMAIL).await;
    }

    app.verify_code(EMAIL, &first_code)
        .await
        .expect_error(400, "invalid_code");
    app.verify_code(EMAIL, &second_code)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;
    let other_code = app.receive_code(OTHER_EMAIL).await;

    app.advance_clock(TimeDelta::seconds(599));
    app.verify_code(EMAIL, &code).await.expect_status(200);
    app.advance_clock(TimeDelta::seconds(1));
    let message = app
        .verify_code(OTHER_EMAIL, &other_code)
        .await
        .expect_error(400, "invalid_code");

    assert!(message.contains("expired"), "message: {message}");
}

#[tokio::test]
async fn code_allows_five_attempts() {
    let app = spawn_app().await;

    for (wrong_attempt_count, expected_status) in [(5, 400), (4, 200)] {
        let code = app.receive_code(EMAIL).await;
        for _ in 0..wrong_attempt_count {
            app.verify_code(EMAIL, "wrong")
                .await
                .expect_error(400, "invalid_code");
        }
        app.verify_code(EMAIL, &code)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn wrong_code_does_not_reveal_whether_one_was_requested() {
    let app = spawn_app().await;
    app.receive_code(EMAIL).await;
    app.advance_clock(TimeDelta::minutes(11));

    let requested = app.verify_code(EMAIL, "wrong").await.expect_json(400);
    let never_requested = app.verify_code(OTHER_EMAIL, "wrong").await.expect_json(400);

    assert_eq!(requested, never_requested);
}

#[tokio::test]
async fn database_holds_neither_the_code_nor_the_address() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;

    let row: (Vec<u8>, Vec<u8>) =
        sqlx::query_as("SELECT email_digest, code_digest FROM login_codes")
            .fetch_one(&app.instance.state.pool)
            .await
            .unwrap();

    let stored = String::from_utf8_lossy(&[row.0, row.1].concat()).into_owned();
    assert!(!stored.contains(&code) && !stored.contains(EMAIL));
}

#[tokio::test]
async fn smtp_failure_answers_503_and_keeps_the_previous_code() {
    let app = spawn_app().await;
    let code = app.receive_code(EMAIL).await;
    app.smtp.set_refusing(true);

    app.request_code(EMAIL)
        .await
        .expect_error(503, "email_unavailable");

    app.verify_code(EMAIL, &code).await.expect_status(200);
}
