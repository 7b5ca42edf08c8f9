use reqwest::Method;
use reqwest::multipart::Form;

use crate::support::*;

const MAX_PHOTO_BYTES: usize = 8 * 1024 * 1024;

#[tokio::test]
async fn upload_rejects_anything_but_a_complete_jpeg() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;
    let jpeg = encode_jpeg(200, 200);
    let truncated = &jpeg[..jpeg.len() * 3 / 4];
    let truncated_with_preview = insert_segment(truncated, 0xE1, &encode_jpeg(8, 8));

    for file in [
        &b""[..],
        b"\x89PNG\r\n\x1a\n",
        &jpeg[..100],
        truncated,
        &truncated_with_preview,
    ] {
        client
            .upload_file(&stamp, file.to_vec())
            .await
            .expect_error(415, "unsupported_media_type");
    }
}

#[tokio::test]
async fn photo_is_at_most_1600_pixels_a_side() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;

    for (width, height) in [(1600, 8), (8, 1600)] {
        client
            .upload_file(&stamp, encode_jpeg(width, height))
            .await
            .expect_status(200);
        let oversized = encode_jpeg(width + 1, height + 1);
        client
            .upload_file(&stamp, oversized)
            .await
            .expect_error(422, "image_too_large");
    }
}

#[tokio::test]
async fn huge_declared_size_is_refused_before_decoding() {
    let (_app, client) = spawn_signed_in_app().await;
    let mut jpeg = encode_jpeg(8, 8);
    let frame_offset = jpeg
        .windows(2)
        .position(|bytes| bytes == [0xFF, 0xC0])
        .unwrap();
    jpeg[frame_offset + 5..frame_offset + 9].fill(0xFE);

    let reply = client.upload_file(&client.create_stamp().await, jpeg).await;

    reply.expect_error(422, "image_too_large");
}

#[tokio::test]
async fn photo_is_at_most_8_mib() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;
    let build_padded_jpeg = |byte_count: usize| {
        let mut jpeg = encode_jpeg(8, 8);
        jpeg.resize(byte_count, 0);
        jpeg
    };

    client
        .upload_file(&stamp, build_padded_jpeg(MAX_PHOTO_BYTES))
        .await
        .expect_status(200);
    for excess_bytes in [1, 2000] {
        let reply = client.upload_file(&stamp, build_padded_jpeg(MAX_PHOTO_BYTES + excess_bytes));
        reply.await.expect_error(413, "payload_too_large");
    }
}

#[tokio::test]
async fn form_preamble_counts_toward_the_size_limit() {
    let (_app, client) = spawn_signed_in_app().await;
    let preamble_line = format!("{}\r\n", "a".repeat(1022));
    let request = client
        .build_request(Method::POST, "/media")
        .header("Content-Type", "multipart/form-data; boundary=b")
        .body(preamble_line.repeat(MAX_PHOTO_BYTES / 1024 + 17));

    let reply = send_request(request).await;

    reply.expect_error(413, "payload_too_large");
}

#[tokio::test]
async fn upload_rejects_a_malformed_form() {
    let (_app, client) = spawn_signed_in_app().await;
    let without_file = Form::new().text("stampId", uuid::Uuid::new_v4().to_string());

    let request = client
        .build_request(Method::POST, "/media")
        .multipart(without_file);
    send_request(request)
        .await
        .expect_error(400, "invalid_request");
    client
        .upload_photo(&json!({ "id": "7" }))
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn upload_refuses_another_content_type() {
    let (_app, client) = spawn_signed_in_app().await;

    let reply = client.post("/media", json!({})).await;

    reply.expect_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn full_account_takes_a_new_photo_only_after_a_purge() {
    let (app, client) = spawn_signed_in_app().await;
    app.execute_sql("UPDATE users SET photo_count = 49999")
        .await;
    let (last_stamp, extra_stamp) = (
        client.create_stamp_with_photo().await,
        client.create_stamp().await,
    );

    client
        .upload_photo(&extra_stamp)
        .await
        .expect_error(403, "quota_exceeded");
    client.upload_photo(&last_stamp).await.expect_status(200);
    client
        .store_record(&build_tombstone(&last_stamp, LATER_TIME))
        .await;

    client.upload_photo(&extra_stamp).await.expect_status(200);
}
