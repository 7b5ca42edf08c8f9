//! Seeded property tests: no request makes the server answer 500.

use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use reqwest::Method;

use crate::support::*;

const PLACEHOLDER: &str = "generated value";

/// Draws the same `sample_count` values on every run.
fn draw_samples<S: Strategy>(strategy: S, sample_count: usize) -> Vec<S::Value> {
    let mut runner = TestRunner::deterministic();
    (0..sample_count)
        .map(|_| strategy.new_tree(&mut runner).unwrap().current())
        .collect()
}

/// Generates JSON text, including values that `serde_json::Value` cannot hold.
fn generate_json_text() -> impl Strategy<Value = String> {
    let edge_cases = [
        "null",
        "true",
        "{}",
        "[]",
        "-0",
        "1e999",
        "-1e999",
        "1e-999",
        "18446744073709551616",
        r#""""#,
        r#""\u0000""#,
        r#""\ud83d""#,
        r#""\udc00\ud83d""#,
        r#"{"\u0000":1}"#,
        r#""-9999-01-01T00:00:00Z""#,
        r#""+262142-12-31""#,
        r#""0000-01-01T00:00:00+23:59""#,
        r#""2016-12-31T23:59:60.999Z""#,
        r#""9999-12-31T23:59:60Z""#,
    ];
    prop_oneof![
        4 => select(edge_cases.to_vec()).prop_map(str::to_owned),
        1 => any::<f64>().prop_map(|number| json!(number).to_string()),
        1 => any::<i64>().prop_map(|number| number.to_string()),
        1 => vec(any::<char>(), 0..20).prop_map(|text| json!(String::from_iter(text)).to_string()),
        1 => r#""[0-9]{4}-[01][0-9]-[0-3][0-9](T[0-2][0-9]:[0-6]0:[0-6]0(Z|[+-][0-2]3:59))?""#,
        1 => r#""[a-z"\\.+é ]{1,6}@[\[a-zé.:0-9\]-]{1,8}\.com""#
            .prop_map(|text| json!(text[1..text.len() - 1]).to_string()),
        1 => (1..5000_usize).prop_map(|depth| "[".repeat(depth) + &"]".repeat(depth)),
    ]
}

fn list_pointers(value: &Value, pointer: String) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields
            .iter()
            .map(|(name, child)| (name.clone(), child))
            .collect(),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .map(|(index, child)| (index.to_string(), child))
            .collect(),
        _ => Vec::new(),
    };
    let descendants = children
        .iter()
        .flat_map(|(name, child)| list_pointers(child, format!("{pointer}/{name}")));
    descendants.chain([pointer.clone()]).collect()
}

/// Serializes `body` with `json_text` in place of one of its values.
fn replace_any_value(body: &Value, index: &Index, json_text: &str) -> String {
    let pointers = list_pointers(body, String::new());
    let marked = replace_field(body, index.get::<String>(&pointers), PLACEHOLDER);
    marked
        .to_string()
        .replace(&format!("\"{PLACEHOLDER}\""), json_text)
}

#[tokio::test]
async fn every_pushed_record_is_accepted_or_rejected_and_can_be_pulled() {
    let (_app, client) = spawn_signed_in_app().await;
    let user = client.get_user().await;
    let mutation = (
        select(RECORD_TYPES.to_vec()),
        any::<Index>(),
        generate_json_text(),
    );
    let mut cursor = client.get_cursor().await;

    for batch in draw_samples(vec(mutation, 100), 30) {
        let records = batch.iter().map(|(record_type, index, json_text)| {
            replace_any_value(&build_record_for_user(record_type, &user), index, json_text)
        });
        let reply = client
            .push_text(format!(
                "{{\"records\":[{}]}}",
                Vec::from_iter(records).join(",")
            ))
            .await;

        let expected_status = if reply.status == 409 { 409 } else { 200 };
        let result = reply.expect_json(expected_status);
        let outcomes = ["accepted", "conflicts", "rejected"]
            .map(|name| result[name].as_array().unwrap().len());
        assert_eq!(outcomes.iter().sum::<usize>(), batch.len());
        cursor = client.pull_since(&cursor).await.expect_json(200)["cursor"].take();
    }
}

#[tokio::test]
async fn no_json_body_causes_an_internal_error() {
    let (app, client) = spawn_signed_in_app().await;
    let authorization =
        json!({ "redirectUri": "stamplet://sign-in", "codeChallenge": "A".repeat(43) });
    let routes = vec![
        (Method::POST, "/auth/request", json!({ "email": EMAIL })),
        (
            Method::POST,
            "/auth/verify",
            json!({ "email": EMAIL, "code": "123456" }),
        ),
        (Method::POST, "/auth/authorize", authorization),
        (
            Method::PATCH,
            "/account",
            json!({ "locationPostmark": true }),
        ),
        (
            Method::POST,
            "/billing/purchases",
            json!({ "productId": "yearly" }),
        ),
        (Method::PUT, "/sync/records", json!({ "records": [null] })),
    ];

    for ((method, path, body), index, json_text) in
        draw_samples((select(routes), any::<Index>(), generate_json_text()), 600)
    {
        let body = replace_any_value(&body, &index, &json_text);
        let reply = client.send_json(method, path, body.clone()).await;
        assert_ne!(reply.status, 500, "{path} with {body:.200}");
        app.advance_clock(chrono::TimeDelta::hours(1));
    }
}

#[tokio::test]
async fn no_invalid_encoding_in_a_push_causes_an_internal_error() {
    let (_app, client) = spawn_signed_in_app().await;
    let byte = prop_oneof![Just(0_u8), 0x80..=0xFF_u8];

    for (index, byte) in draw_samples((any::<Index>(), byte), 200) {
        let mut body = json!({ "records": [build_record("stamp")] })
            .to_string()
            .into_bytes();
        *index.get_mut(&mut body) = byte;
        client
            .push_text(body)
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn no_url_encoded_value_causes_an_internal_error() {
    let (_app, client) = spawn_signed_in_app().await;
    let cursor = client.get_cursor().await;
    let (epoch, _) = cursor.as_str().unwrap().split_once('.').unwrap();
    let oauth_fields = "client_id=stamplet&redirect_uri=stamplet://sign-in";
    let authorize_path = format!(
        "/auth/authorize?{oauth_fields}&response_type=code&code_challenge_method=S256\
         &code_challenge={}",
        "A".repeat(43)
    );
    let encoded_value = r"(%00|%ff|%ed%a0%bd|%2f|%|-|\+|a|-1|9223372036854775807|9{30}){0,3}";

    for value in draw_samples(encoded_value, 60) {
        for path in [
            format!("/sync/records?since={value}"),
            format!("/sync/records?since={epoch}.{value}"),
            format!("/sync/records?limit={value}"),
            format!("/media/{epoch}_{epoch}{value}"),
            format!("{authorize_path}&state={value}"),
        ] {
            assert_ne!(client.get(&path).await.status, 500, "{path}");
        }
        let form = format!(
            "grant_type=authorization_code&code={value}&code_verifier={value}&{oauth_fields}{value}"
        );
        let request = client
            .build_request(Method::POST, "/auth/token")
            .header("Content-Type", "application/x-www-form-urlencoded");
        send_request(request.body(form)).await.expect_status(400);
    }
}

#[tokio::test]
async fn no_email_address_causes_an_internal_error() {
    let app = spawn_app().await;
    let address = r#"("[a-z @.\\]{0,4}"|[a-zé+.=%!()]{1,4})@([a-zé_-]{1,4}\.com|\[192\.0\.2\.1\]|192\.0\.2\.1)"#;

    for email in draw_samples(address, 80) {
        assert_ne!(app.request_code(&email).await.status, 500, "email: {email}");
    }
}

#[tokio::test]
async fn no_corrupted_jpeg_causes_an_internal_error() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;

    for corruptions in draw_samples(vec(any::<(Index, u8)>(), 1..6), 150) {
        let mut jpeg = encode_jpeg(24, 24);
        for (index, byte) in &corruptions {
            *index.get_mut(&mut jpeg) = *byte;
        }
        let status = client.upload_file(&stamp, jpeg).await.status;
        assert!(
            [200, 415, 422].contains(&status),
            "status {status} for {corruptions:?}"
        );
    }
}

#[tokio::test]
async fn no_corrupted_form_causes_an_internal_error() {
    let (_app, client) = spawn_signed_in_app().await;
    let form = format!(
        "--b\r\nContent-Disposition: form-data; name=\"stampId\"\r\n\r\n{}\r\n\
         --b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nphoto\r\n--b--\r\n",
        uuid::Uuid::nil()
    );

    for (index, byte, is_truncated) in draw_samples(any::<(Index, u8, bool)>(), 200) {
        let mut body = form.clone().into_bytes();
        *index.get_mut(&mut body) = byte;
        if is_truncated {
            body.truncate(index.index(body.len()));
        }
        let request = client.build_request(Method::POST, "/media").body(body);
        let reply =
            send_request(request.header("Content-Type", "multipart/form-data; boundary=b")).await;
        assert!(
            [400, 404].contains(&reply.status),
            "{}: {}",
            reply.status,
            reply.get_text()
        );
    }
}
