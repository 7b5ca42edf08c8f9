//! The `data` of each record type. Unknown fields are dropped.

use chrono::{Datelike, NaiveDate};
use serde::de::IgnoredAny;
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::from_str;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::RecordType;
use super::validation::{ValidationResult, check_position, check_range, check_text};
use crate::time::Timestamp;

const MAX_SIGNATURE_POINT_COUNT: usize = 10_000;
/// Absorbs floating-point rounding in a crop that touches the edge of the photo.
const CROP_TOLERANCE: f64 = 1e-6;

/// The shape follows the record's `type`. Albums and walls share `NamedData`.
#[derive(Serialize, ToSchema)]
#[serde(untagged)]
pub enum RecordData {
    Stamp(StampData),
    Named(NamedData),
    WallItem(WallItemData),
    Scrapbook(ScrapbookData),
    Page(PageData),
    PageElement(PageElementData),
    Signature(SignatureData),
}

impl RecordData {
    pub fn parse(record_type: RecordType, json: &str) -> Result<Self, String> {
        let data = match record_type {
            RecordType::Stamp => from_str(json).map(Self::Stamp),
            RecordType::Album | RecordType::Wall => from_str(json).map(Self::Named),
            RecordType::WallItem => from_str(json).map(Self::WallItem),
            RecordType::Scrapbook => from_str(json).map(Self::Scrapbook),
            RecordType::Page => from_str(json).map(Self::Page),
            RecordType::PageElement => from_str(json).map(Self::PageElement),
            RecordType::Signature => from_str(json).map(Self::Signature),
        };
        let data = data.map_err(|error| format!("data is invalid: {error}"))?;
        data.validate()?;
        Ok(data)
    }

    fn validate(&self) -> ValidationResult {
        match self {
            Self::Stamp(stamp) => stamp.validate(),
            Self::Named(named) => check_text("name", &named.name, 1..=40),
            Self::WallItem(item) => {
                check_position(item.x, item.y)?;
                check_range("rotationDeg", item.rotation_deg, -45.0..=45.0)
            }
            Self::Scrapbook(scrapbook) => check_text("title", &scrapbook.title, 1..=60),
            Self::Page(_) => Ok(()),
            Self::PageElement(element) => element.validate(),
            Self::Signature(signature) => signature.validate(),
        }
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StampData {
    /// Set by `POST /media`. A pushed value is ignored.
    #[serde(default, deserialize_with = "ignore_value")]
    photo_remote_key: Option<String>,
    /// In the years 1900 to 9999.
    day_date: NaiveDate,
    captured_at: Timestamp,
    /// 0 to 80 graphemes.
    caption: String,
    album_id: Option<Uuid>,
    /// 1 to 100 graphemes.
    postmark_city: Option<String>,
    crop_rect: CropRect,
}

impl StampData {
    /// Sets `photoRemoteKey` in a serialized stamp without parsing it. The field is serialized
    /// first and always as null, so the first match is never inside the user's text.
    pub fn insert_photo_key(json: &str, photo_key: &str) -> String {
        json.replacen("null", &serde_json::Value::from(photo_key).to_string(), 1)
    }

    fn validate(&self) -> ValidationResult {
        check_range("the year of dayDate", self.day_date.year(), 1900..=9999)?;
        check_text("caption", &self.caption, 0..=80)?;
        if let Some(city) = &self.postmark_city {
            check_text("postmarkCity", city, 1..=100)?;
        }
        self.crop_rect.validate()
    }
}

fn ignore_value<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Option<String>, D::Error> {
    IgnoredAny::deserialize(deserializer).map(|_| None)
}

/// Fractions of the upright source photo.
#[derive(Serialize, Deserialize, ToSchema)]
struct CropRect {
    x: f64,
    y: f64,
    w: f64,
    h: f64,
}

impl CropRect {
    fn validate(&self) -> ValidationResult {
        let Self { x, y, w, h } = *self;
        let is_fraction = |value: f64| (-CROP_TOLERANCE..=1.0 + CROP_TOLERANCE).contains(&value);
        if [x, y, w, h].into_iter().all(is_fraction) && w > 0.0 && h > 0.0 {
            return Ok(());
        }
        Err(format!(
            "cropRect must be between 0 and 1 with a positive size, got x={x} y={y} w={w} h={h}"
        ))
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NamedData {
    /// 1 to 40 graphemes.
    name: String,
    created_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WallItemData {
    wall_id: Uuid,
    stamp_id: Uuid,
    /// 0 to 1.
    x: f64,
    /// 0 to 1.
    y: f64,
    /// -45 to 45.
    rotation_deg: f64,
    z: i32,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScrapbookData {
    /// 1 to 60 graphemes.
    title: String,
    created_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PageData {
    scrapbook_id: Uuid,
    order: i32,
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum PageElementKind {
    Stamp,
    Text,
    Signature,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PageElementData {
    page_id: Uuid,
    kind: PageElementKind,
    /// Required when `kind` is `stamp`.
    stamp_id: Option<Uuid>,
    /// 1 to 200 graphemes. Required when `kind` is `text`.
    text: Option<String>,
    /// 0 to 1.
    x: f64,
    /// 0 to 1.
    y: f64,
    /// -180 to 180.
    rotation_deg: f64,
    /// 0.3 to 3.
    scale: f64,
    z: i32,
}

impl PageElementData {
    fn validate(&self) -> ValidationResult {
        match self.kind {
            PageElementKind::Stamp if self.stamp_id.is_none() => {
                return Err("stampId is required when kind is stamp".to_owned());
            }
            PageElementKind::Text if self.text.is_none() => {
                return Err("text is required when kind is text".to_owned());
            }
            _ => {}
        }
        if let Some(text) = &self.text {
            check_text("text", text, 1..=200)?;
        }
        check_position(self.x, self.y)?;
        check_range("rotationDeg", self.rotation_deg, -180.0..=180.0)?;
        check_range("scale", self.scale, 0.3..=3.0)
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct SignatureData {
    /// At least one stroke, no empty stroke, and at most 10,000 points in all.
    strokes: Vec<Vec<StrokePoint>>,
}

/// Each coordinate is between 0 and 1.
#[derive(Serialize, Deserialize, ToSchema)]
struct StrokePoint {
    x: f64,
    y: f64,
    t: f64,
}

impl SignatureData {
    fn validate(&self) -> ValidationResult {
        if self.strokes.iter().any(Vec::is_empty) {
            return Err("strokes must not contain an empty stroke".to_owned());
        }
        let point_count = self.strokes.iter().map(Vec::len).sum();
        check_range(
            "the point count of strokes",
            point_count,
            1..=MAX_SIGNATURE_POINT_COUNT,
        )?;
        self.strokes.iter().flatten().try_for_each(|point| {
            check_position(point.x, point.y)?;
            check_range("t", point.t, 0.0..=1.0)
        })
    }
}
