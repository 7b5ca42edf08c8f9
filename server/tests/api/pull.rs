use crate::support::*;

#[tokio::test]
async fn empty_account_returns_a_cursor_that_finds_its_first_record() {
    let (_app, client) = spawn_signed_in_app().await;
    let page = client.get("/sync/records").await.expect_json(200);
    assert_eq!(
        (&page["records"], &page["hasMore"]),
        (&json!([]), &json!(false))
    );

    let stamp = client.create_stamp().await;

    let page = client.pull_since(&page["cursor"]).await.expect_json(200);
    assert_eq!(page["records"], json!([stamp]));
}

#[tokio::test]
async fn cursor_returns_later_changes_whatever_their_updated_at() {
    let (_app, client) = spawn_signed_in_app().await;
    client.create_stamp().await;
    let cursor = client.get_cursor().await;
    let old_album = replace_field(
        &build_record("album"),
        "/updatedAt",
        "2001-01-01T00:00:00.000Z",
    );
    client.store_record(&old_album).await;

    let page = client.pull_since(&cursor).await.expect_json(200);

    assert_eq!(page["records"], json!([old_album]));
}

#[tokio::test]
async fn pull_without_changes_returns_the_same_cursor() {
    let (_app, client) = spawn_signed_in_app().await;
    client.create_stamp().await;
    let cursor = client.get_cursor().await;

    let page = client.pull_since(&cursor).await.expect_json(200);

    assert_eq!(
        page,
        json!({ "records": [], "cursor": cursor, "hasMore": false })
    );
}

#[tokio::test]
async fn pages_hold_500_records_and_the_last_full_page_has_no_more() {
    let (_app, client) = spawn_signed_in_app().await;
    let batches = [build_records("page", 500), build_records("page", 500)];
    for batch in &batches {
        client.push_records(batch).await.expect_status(200);
    }

    let first = client.get("/sync/records").await.expect_json(200);
    let second = client.pull_since(&first["cursor"]).await.expect_json(200);

    assert_eq!(json!([first["records"], second["records"]]), json!(batches));
    assert_eq!(
        json!([first["hasMore"], second["hasMore"]]),
        json!([true, false])
    );
}

#[tokio::test]
async fn record_edited_between_pages_arrives_again() {
    let (_app, client) = spawn_signed_in_app().await;
    let (first, second) = (client.create_stamp().await, client.create_stamp().await);
    let page = client.get("/sync/records?limit=1").await.expect_json(200);
    let edited = edit_caption(&first, "Edited", LATER_TIME);
    client.store_record(&edited).await;

    let page = client.pull_since(&page["cursor"]).await.expect_json(200);

    assert_eq!(page["records"], json!([second, edited]));
}

#[tokio::test]
async fn limit_is_between_1_and_1000() {
    let (_app, client) = spawn_signed_in_app().await;

    for limit in ["1", "1000"] {
        client
            .get(&format!("/sync/records?limit={limit}"))
            .await
            .expect_status(200);
    }
    for limit in ["0", "1001", "-1", "many", "99999999999999999999"] {
        let reply = client.get(&format!("/sync/records?limit={limit}")).await;
        reply.expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn since_must_be_a_cursor() {
    let (_app, client) = spawn_signed_in_app().await;

    for since in [BASE_TIME, "12", ".", "%00"] {
        client
            .pull_since(&json!(since))
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn instants_return_in_utc_with_three_decimals() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = build_record("stamp");
    let pushed = replace_field(&stamp, "/updatedAt", "2026-03-14T11:00:00+01:00");
    client
        .store_record(&replace_field(
            &pushed,
            "/data/capturedAt",
            "2026-03-14T10:00:00.0004Z",
        ))
        .await;

    assert_eq!(client.pull_records().await, [stamp]);
}

#[tokio::test]
async fn coordinates_return_bit_for_bit() {
    let (_app, client) = spawn_signed_in_app().await;
    // The expected text is built without serde_json, which would repeat a parsing error.
    let coordinates: Vec<f64> = (1..=200)
        .map(|index| f64::from(index).sin().abs() * 0.9 + 0.1)
        .collect();
    let items: Vec<Value> = coordinates
        .iter()
        .map(|x| replace_field(&build_record("wallItem"), "/data/x", *x))
        .collect();
    client.push_records(&items).await.expect_status(200);

    let body = client.get("/sync/records").await.get_text();

    for x in coordinates {
        assert!(body.contains(&format!("\"x\":{x},")), "x: {x}");
    }
}
