use image::GenericImageView;

use crate::support::*;

/// Uploads `file` for a new stamp and returns the path that serves it.
async fn store_file(client: &Client, file: Vec<u8>) -> String {
    let body = client
        .upload_file(&client.create_stamp().await, file)
        .await
        .expect_json(200);
    get_photo_path(&json!({ "data": body }))
}

async fn get_thumbnail_size(client: &Client, file: Vec<u8>) -> (u32, u32) {
    let path = format!("{}/thumbnail", store_file(client, file).await);
    image::load_from_memory(&client.get(&path).await.expect_status(200).body)
        .unwrap()
        .dimensions()
}

#[tokio::test]
async fn photo_downloads_byte_for_byte() {
    let (_app, client) = spawn_signed_in_app().await;
    let jpeg = encode_jpeg(300, 300);
    let path = store_file(&client, jpeg.clone()).await;

    let reply = client.get(&path).await.expect_status(200);

    assert_eq!(reply.headers["Content-Type"], "image/jpeg");
    assert_eq!(reply.body, jpeg);
}

#[tokio::test]
async fn thumbnail_is_at_most_400_pixels_a_side() {
    let (_app, client) = spawn_signed_in_app().await;

    for (width, height, expected) in [(500, 500, (400, 400)), (1600, 1, (400, 1))] {
        let size = get_thumbnail_size(&client, encode_jpeg(width, height)).await;
        assert_eq!(size, expected);
    }
}

#[tokio::test]
async fn thumbnail_is_never_upscaled() {
    let (_app, client) = spawn_signed_in_app().await;

    let size = get_thumbnail_size(&client, encode_jpeg(60, 60)).await;

    assert_eq!(size, (60, 60));
}

#[tokio::test]
async fn thumbnail_follows_the_exif_orientation() {
    let (_app, client) = spawn_signed_in_app().await;
    let rotate_90_exif =
        b"Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let jpeg = insert_segment(&encode_jpeg(40, 20), 0xE1, rotate_90_exif);

    assert_eq!(get_thumbnail_size(&client, jpeg).await, (20, 40));
}

#[tokio::test]
async fn thumbnail_keeps_the_color_profile() {
    let (_app, client) = spawn_signed_in_app().await;
    let jpeg = insert_segment(
        &encode_jpeg(16, 16),
        0xE2,
        b"ICC_PROFILE\0\x01\x01wide gamut",
    );
    let path = store_file(&client, jpeg).await;

    let thumbnail = client
        .get(&format!("{path}/thumbnail"))
        .await
        .expect_status(200);

    assert!(thumbnail.get_text().contains("wide gamut"));
}

#[tokio::test]
async fn upload_takes_a_revision_and_keeps_updated_at() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp().await;
    let cursor = client.get_cursor().await;

    let body = client.upload_photo(&stamp).await.expect_json(200);

    let expected = replace_field(
        &stamp,
        "/data/photoRemoteKey",
        body["photoRemoteKey"].clone(),
    );
    assert_eq!(
        client.pull_since(&cursor).await.expect_json(200)["records"],
        json!([expected])
    );
}

#[tokio::test]
async fn second_upload_replaces_the_first() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;

    client.upload_photo(&stamp).await.expect_status(200);

    app.wait_for_photo_count(1).await;
    client
        .get(&get_photo_path(&client.pull_records().await[0]))
        .await
        .expect_status(200);
    client
        .get(&get_photo_path(&stamp))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn upload_needs_a_pushed_stamp_that_is_not_purged() {
    let (app, client) = spawn_signed_in_app().await;
    let (purged, album) = (
        build_tombstone(&build_record("stamp"), BASE_TIME),
        build_record("album"),
    );
    client
        .push_records(&[purged.clone(), album.clone()])
        .await
        .expect_status(200);

    for record in [build_record("stamp"), purged, album] {
        client
            .upload_photo(&record)
            .await
            .expect_error(404, "not_found");
    }
    assert_eq!(app.list_media_files().len(), 0);
}

#[tokio::test]
async fn recently_deleted_stamp_takes_and_serves_its_photo() {
    let (_app, client) = spawn_signed_in_app().await;
    let stamp = build_deleted_stamp(&build_record("stamp"), BASE_TIME);
    client.store_record(&stamp).await;

    client.upload_photo(&stamp).await.expect_status(200);

    client
        .get(&get_photo_path(&client.pull_records().await[0]))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn pushed_purge_deletes_the_photo() {
    let (app, client) = spawn_signed_in_app().await;
    let stamp = client.create_stamp_with_photo().await;

    client
        .store_record(&build_tombstone(&stamp, LATER_TIME))
        .await;

    client
        .get(&get_photo_path(&stamp))
        .await
        .expect_error(404, "not_found");
    app.wait_for_photo_count(0).await;
}

#[tokio::test]
async fn malformed_key_is_not_found() {
    let (_app, client) = spawn_signed_in_app().await;
    let path_with_nul = format!(
        "{}%00",
        get_photo_path(&client.create_stamp_with_photo().await)
    );

    for path in [
        "/media/unknown",
        "/media/..%2F..%2Fphoto",
        "/media/%FF/thumbnail",
        &path_with_nul,
    ] {
        client.get(path).await.expect_error(404, "not_found");
    }
}
