use anyhow::Context;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record_data::{RecordData, StampData};
use crate::time::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "record_type", rename_all = "camelCase")]
pub enum RecordType {
    Stamp,
    Album,
    Wall,
    WallItem,
    Scrapbook,
    Page,
    PageElement,
    Signature,
}

/// Identifies a record within one account.
#[derive(Clone, Copy, PartialEq, Eq, Hash, Serialize, ToSchema)]
pub struct RecordKey {
    #[serde(rename = "type")]
    pub record_type: RecordType,
    pub id: Uuid,
}

/// A record as requests and responses carry it.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncRecord {
    #[serde(rename = "type")]
    record_type: RecordType,
    /// For a signature, the user's id.
    id: Uuid,
    updated_at: Timestamp,
    #[schema(required)]
    deleted_at: Option<Timestamp>,
    /// Null in a tombstone, except for a stamp in Recently deleted.
    #[schema(required, value_type = Option<RecordData>)]
    data: Option<Box<RawValue>>,
}

impl SyncRecord {
    pub fn get_key(&self) -> RecordKey {
        RecordKey {
            record_type: self.record_type,
            id: self.id,
        }
    }
}

/// A valid record, as a row of the `records` table.
#[derive(Clone)]
pub struct Record {
    pub record_type: RecordType,
    pub id: Uuid,
    pub updated_at: Timestamp,
    pub deleted_at: Option<Timestamp>,
    /// `RecordData` as the server serializes it, so equal content is equal text.
    pub data: Option<String>,
    pub photo_key: Option<String>,
    /// 0 until the record is stored.
    pub revision: i64,
}

impl Record {
    /// Validates one element of a push by `user_id`.
    pub fn parse(pushed: SyncRecord, user_id: Uuid) -> Result<Self, String> {
        if pushed.record_type == RecordType::Signature && pushed.id != user_id {
            return Err(format!(
                "the id of a signature must be the user id {user_id}, got {}",
                pushed.id
            ));
        }
        let data = match (pushed.data, pushed.deleted_at) {
            (None, None) => return Err("data is required when deletedAt is null".to_owned()),
            (None, Some(_)) => None,
            (Some(_), Some(_)) if pushed.record_type != RecordType::Stamp => {
                return Err("data must be null when deletedAt is set, except in a stamp".to_owned());
            }
            (Some(json), _) => {
                let data = RecordData::parse(pushed.record_type, json.get())?;
                Some(serde_json::to_string(&data).map_err(|error| error.to_string())?)
            }
        };
        Ok(Self {
            record_type: pushed.record_type,
            id: pushed.id,
            updated_at: pushed.updated_at,
            deleted_at: pushed.deleted_at,
            data,
            photo_key: None,
            revision: 0,
        })
    }

    pub fn get_key(&self) -> RecordKey {
        RecordKey {
            record_type: self.record_type,
            id: self.id,
        }
    }

    pub fn is_purged(&self) -> bool {
        self.record_type == RecordType::Stamp && self.data.is_none()
    }

    pub fn is_recently_deleted(&self) -> bool {
        self.deleted_at.is_some() && self.data.is_some()
    }
}

impl TryFrom<Record> for SyncRecord {
    type Error = anyhow::Error;

    fn try_from(record: Record) -> anyhow::Result<Self> {
        let data = record.data.map(|json| match &record.photo_key {
            Some(photo_key) => RawValue::from_string(StampData::insert_photo_key(&json, photo_key)),
            None => RawValue::from_string(json),
        });
        Ok(Self {
            record_type: record.record_type,
            id: record.id,
            updated_at: record.updated_at,
            deleted_at: record.deleted_at,
            data: data.transpose().context("stored data is not JSON")?,
        })
    }
}
