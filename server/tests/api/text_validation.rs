use crate::support::*;

const FAMILY_EMOJI: &str = "👨‍👩‍👧‍👦";

#[tokio::test]
async fn text_limits_count_graphemes() {
    let (_app, client) = spawn_signed_in_app().await;

    for (record_type, pointer, max_length) in [
        ("stamp", "/data/caption", 80),
        ("stamp", "/data/postmarkCity", 100),
        ("album", "/data/name", 40),
        ("wall", "/data/name", 40),
        ("scrapbook", "/data/title", 60),
        ("pageElement", "/data/text", 200),
    ] {
        let graphemes = ["a", FAMILY_EMOJI, "\u{1112}\u{1161}\u{11AB}", "🇺🇦", "क्षि"];
        let valid = json!(graphemes.map(|grapheme| grapheme.repeat(max_length)));
        let invalid = json!(graphemes.map(|grapheme| grapheme.repeat(max_length + 1)));
        check_field(&client, record_type, pointer, valid, invalid).await;
    }
}

#[tokio::test]
async fn only_a_caption_can_be_empty() {
    let (_app, client) = spawn_signed_in_app().await;

    check_field(
        &client,
        "stamp",
        "/data/caption",
        json!([""]),
        json!([null]),
    )
    .await;
    check_field(
        &client,
        "stamp",
        "/data/postmarkCity",
        json!([null]),
        json!([""]),
    )
    .await;
    check_field(&client, "album", "/data/name", json!(["a"]), json!([""])).await;
    check_field(
        &client,
        "scrapbook",
        "/data/title",
        json!(["a"]),
        json!([""]),
    )
    .await;
    check_field(
        &client,
        "pageElement",
        "/data/text",
        json!(["a"]),
        json!([""]),
    )
    .await;
}

#[tokio::test]
async fn text_is_at_most_8_kib() {
    let (_app, client) = spawn_signed_in_app().await;
    let at_limit = format!("ab{}", "\u{301}".repeat(4095));

    let past_limit = format!("{at_limit}c");
    check_field(
        &client,
        "stamp",
        "/data/caption",
        json!([at_limit]),
        json!([past_limit]),
    )
    .await;
}

#[tokio::test]
async fn text_stays_text_and_holds_no_nul() {
    let (_app, client) = spawn_signed_in_app().await;
    let valid = json!([
        "<b>%_'\"; --",
        "\\u0000 {NULL}",
        "a\nb\t\u{1}",
        "Київ 東京 مرحبا"
    ]);

    check_field(&client, "stamp", "/data/caption", valid, json!(["a\0b"])).await;
}

#[tokio::test]
async fn lone_surrogate_rejects_only_its_record() {
    let (_app, client) = spawn_signed_in_app().await;
    let (broken, album) = (build_record("stamp"), build_record("album"));
    let body = json!({ "records": [broken, album] })
        .to_string()
        .replace("Rainy", "\\ud83d");

    let result = client.push_text(body).await.expect_json(200);

    assert_eq!(result["rejected"][0]["id"], broken["id"]);
    assert_eq!(client.pull_records().await, [album]);
}
