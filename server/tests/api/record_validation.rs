use crate::support::*;

#[tokio::test]
async fn numbers_stay_within_their_ranges() {
    let (_app, client) = spawn_signed_in_app().await;

    for (record_type, pointer, min, max) in [
        ("wallItem", "/data/x", 0.0, 1.0),
        ("wallItem", "/data/y", 0.0, 1.0),
        ("wallItem", "/data/rotationDeg", -45.0, 45.0),
        ("pageElement", "/data/x", 0.0, 1.0),
        ("pageElement", "/data/y", 0.0, 1.0),
        ("pageElement", "/data/rotationDeg", -180.0, 180.0),
        ("pageElement", "/data/scale", 0.3, 3.0),
    ] {
        let invalid = json!([min - 0.001, max + 0.001, null, "1"]);
        check_field(&client, record_type, pointer, json!([min, max]), invalid).await;
    }
}

#[tokio::test]
async fn z_and_order_are_32_bit_integers() {
    let (_app, client) = spawn_signed_in_app().await;

    for (record_type, pointer) in [
        ("wallItem", "/data/z"),
        ("pageElement", "/data/z"),
        ("page", "/data/order"),
    ] {
        let invalid = json!([-2_147_483_649_i64, 2_147_483_648_i64, 0.5]);
        check_field(
            &client,
            record_type,
            pointer,
            json!([i32::MIN, i32::MAX]),
            invalid,
        )
        .await;
    }
}

#[tokio::test]
async fn crop_holds_fractions_apart_from_rounding() {
    let (_app, client) = spawn_signed_in_app().await;
    let build_crop = |x: f64, y: f64, w: f64, h: f64| json!({ "x": x, "y": y, "w": w, "h": h });

    let valid = json!([
        build_crop(0.0, 0.0, 1.0, 1.0),
        build_crop(-1e-16, 0.7, 0.1, 1.0 + 1e-15)
    ]);
    let invalid = json!([
        build_crop(0.0, 0.0, 0.0, 1.0),
        build_crop(0.0, 0.5, 1.0, -0.1),
        build_crop(-0.01, 0.0, 0.5, 0.5),
        build_crop(0.0, 0.0, 1.01, 0.5),
    ]);
    check_field(&client, "stamp", "/data/cropRect", valid, invalid).await;
}

#[tokio::test]
async fn day_date_is_a_calendar_day_from_1900_to_9999() {
    let (_app, client) = spawn_signed_in_app().await;

    let valid = json!(["1900-01-01", "2024-02-29", "9999-12-31"]);
    let invalid = json!([
        "1899-12-31",
        "+10000-01-01",
        "-9999-01-01",
        "2026-02-29",
        BASE_TIME
    ]);
    check_field(&client, "stamp", "/data/dayDate", valid, invalid).await;
}

#[tokio::test]
async fn instants_lie_in_the_years_1_to_9999() {
    let (_app, client) = spawn_signed_in_app().await;

    for pointer in ["/updatedAt", "/deletedAt", "/data/capturedAt"] {
        let valid = json!(["0001-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z"]);
        let invalid = json!([
            "-9999-01-01T00:00:00Z",
            "9999-12-31T23:59:59-01:00",
            "today",
            0
        ]);
        check_field(&client, "stamp", pointer, valid, invalid).await;
    }
}

#[tokio::test]
async fn page_element_has_the_field_that_its_kind_needs() {
    let (_app, client) = spawn_signed_in_app().await;

    let invalid_kinds = json!(["stamp", "sticker"]);
    check_field(
        &client,
        "pageElement",
        "/data/kind",
        json!(["signature"]),
        invalid_kinds,
    )
    .await;
    check_field(
        &client,
        "pageElement",
        "/data/text",
        json!([]),
        json!([null]),
    )
    .await;
}

#[tokio::test]
async fn signature_has_1_to_10000_normalized_points() {
    let (_app, client) = spawn_signed_in_app().await;
    let point = json!({ "x": 0.0, "y": 1.0, "t": 1.0 });
    let stroke = vec![point.clone(); 5000];

    let invalid = json!([
        [],
        [[]],
        [stroke, stroke, [point]],
        [[replace_field(&point, "/x", -0.1)]],
        [[replace_field(&point, "/t", 1.1)]],
    ]);
    check_field(
        &client,
        "signature",
        "/data/strokes",
        json!([[stroke, stroke]]),
        invalid,
    )
    .await;
}

#[tokio::test]
async fn signature_id_is_the_user_id() {
    let (_app, client) = spawn_signed_in_app().await;
    let user_id = &client.get_user().await["id"];

    check_field(
        &client,
        "signature",
        "/id",
        json!([user_id]),
        json!([uuid::Uuid::new_v4()]),
    )
    .await;
}

#[tokio::test]
async fn data_is_null_exactly_in_tombstones_except_for_stamps() {
    let (_app, client) = spawn_signed_in_app().await;

    check_field(&client, "stamp", "/data", json!([]), json!([null])).await;
    check_field(
        &client,
        "stamp",
        "/deletedAt",
        json!([BASE_TIME]),
        json!([]),
    )
    .await;
    check_field(
        &client,
        "album",
        "/deletedAt",
        json!([]),
        json!([BASE_TIME]),
    )
    .await;
}

#[tokio::test]
async fn rejection_repeats_an_unknown_type_or_malformed_id() {
    let (_app, client) = spawn_signed_in_app().await;
    let records = [json!({ "type": "sticker", "id": "7" }), json!(42)];

    let result = client.push_records(&records).await.expect_json(200);

    assert_eq!(get_record_key(&result["rejected"][0]), records[0]);
    assert_eq!(
        get_record_key(&result["rejected"][1]),
        json!({ "type": null, "id": null })
    );
}
