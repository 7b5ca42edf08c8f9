use image::codecs::jpeg::JpegEncoder;
use image::{Rgb, RgbImage};
use uuid::Uuid;

use super::{Value, json};

pub const RECORD_TYPES: [&str; 8] = [
    "stamp",
    "album",
    "wall",
    "wallItem",
    "scrapbook",
    "page",
    "pageElement",
    "signature",
];
/// The `updatedAt` of a new record, and the instants 2 ms before and after it.
pub const BASE_TIME: &str = "2026-03-14T10:00:00.000Z";
pub const EARLIER_TIME: &str = "2026-03-14T09:59:59.998Z";
pub const LATER_TIME: &str = "2026-03-14T10:00:00.002Z";

/// Builds a valid record with a random id.
pub fn build_record(record_type: &str) -> Value {
    let parent_id = Uuid::new_v4();
    let data = match record_type {
        "stamp" => json!({
            "dayDate": "2026-03-14", "capturedAt": BASE_TIME, "caption": "Rainy walk",
            "albumId": null, "postmarkCity": "Lisbon", "photoRemoteKey": null,
            "cropRect": { "x": 0.125, "y": 0.0, "w": 0.75, "h": 1.0 },
        }),
        "album" | "wall" => json!({ "name": "Summer", "createdAt": BASE_TIME }),
        "wallItem" => json!({
            "wallId": parent_id, "stampId": Uuid::new_v4(),
            "x": 0.5, "y": 0.25, "rotationDeg": 20.0, "z": 1,
        }),
        "scrapbook" => json!({ "title": "Portugal", "createdAt": BASE_TIME }),
        "page" => json!({ "scrapbookId": parent_id, "order": 0 }),
        "pageElement" => json!({
            "pageId": parent_id, "kind": "text", "stampId": null, "text": "Day one",
            "x": 0.5, "y": 0.5, "rotationDeg": -4.5, "scale": 1.0, "z": 0,
        }),
        "signature" => json!({ "strokes": [[{ "x": 0.1, "y": 0.2, "t": 0.0 }]] }),
        _ => panic!("unknown record type {record_type}"),
    };
    json!({
        "type": record_type, "id": Uuid::new_v4(),
        "updatedAt": BASE_TIME, "deletedAt": null, "data": data,
    })
}

pub fn build_records(record_type: &str, record_count: usize) -> Vec<Value> {
    (0..record_count)
        .map(|_| build_record(record_type))
        .collect()
}

/// Builds a valid record of any type, including the signature of `user`.
pub fn build_record_for_user(record_type: &str, user: &Value) -> Value {
    let record = build_record(record_type);
    match record_type {
        "signature" => replace_field(&record, "/id", user["id"].clone()),
        _ => record,
    }
}

/// Returns a copy of `record` with `value` at the JSON pointer `pointer`.
pub fn replace_field(record: &Value, pointer: &str, value: impl Into<Value>) -> Value {
    let mut copy = record.clone();
    *copy.pointer_mut(pointer).unwrap() = value.into();
    copy
}

pub fn edit_caption(stamp: &Value, caption: &str, updated_at: &str) -> Value {
    replace_field(
        &replace_field(stamp, "/data/caption", caption),
        "/updatedAt",
        updated_at,
    )
}

/// Builds the tombstone that keeps its data, for Recently deleted.
pub fn build_deleted_stamp(stamp: &Value, deleted_at: &str) -> Value {
    replace_field(
        &replace_field(stamp, "/deletedAt", deleted_at),
        "/updatedAt",
        deleted_at,
    )
}

/// Builds the tombstone without data. For a stamp, this is a purge.
pub fn build_tombstone(record: &Value, deleted_at: &str) -> Value {
    replace_field(
        &build_deleted_stamp(record, deleted_at),
        "/data",
        Value::Null,
    )
}

pub fn get_record_key(record: &Value) -> Value {
    json!({ "type": record["type"], "id": record["id"] })
}

pub fn get_photo_path(stamp: &Value) -> String {
    format!(
        "/media/{}",
        stamp["data"]["photoRemoteKey"].as_str().unwrap()
    )
}

pub fn encode_jpeg(width: u32, height: u32) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| Rgb([x as u8, y as u8, (x * y) as u8]));
    let mut jpeg = Vec::new();
    JpegEncoder::new(&mut jpeg).encode_image(&image).unwrap();
    jpeg
}

/// Inserts a metadata segment after the start marker.
pub fn insert_segment(jpeg: &[u8], marker: u8, content: &[u8]) -> Vec<u8> {
    let length = u16::try_from(content.len() + 2).unwrap().to_be_bytes();
    [&jpeg[..2], &[0xFF, marker], &length, content, &jpeg[2..]].concat()
}
