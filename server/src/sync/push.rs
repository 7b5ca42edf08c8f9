use actix_web::http::StatusCode;
use actix_web::{HttpResponse, put, web};
use anyhow::Context;
use serde::de::{Error, SeqAccess, Visitor};
use serde::{Deserialize, Deserializer, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::merge::{BatchMerge, MAX_RECORDS_PER_ACCOUNT, MergeOutcome};
use super::record::{Record, RecordKey, SyncRecord};
use super::repository::{find_records, upsert_records};
use crate::account::LockedAccount;
use crate::auth::Session;
use crate::error::{ApiError, ErrorCode, ErrorResponse, MAX_MESSAGE_CHARS};
use crate::media::{discard_photos, discard_unreferenced_photos};
use crate::state::AppState;

const MAX_RECORDS_PER_PUSH: usize = 500;

#[derive(Deserialize, ToSchema)]
struct PushRequest {
    // Each record stays unparsed here, so that an invalid one cannot fail the whole body.
    #[serde(deserialize_with = "deserialize_batch")]
    #[schema(value_type = Vec<SyncRecord>, max_items = 500)]
    records: Vec<Box<RawValue>>,
}

#[derive(Default, Serialize, ToSchema)]
struct PushResponse {
    accepted: Vec<RecordKey>,
    /// The server's copy of each record that lost.
    conflicts: Vec<SyncRecord>,
    rejected: Vec<RejectedRecord>,
}

#[derive(Serialize, ToSchema)]
struct RejectedRecord {
    #[serde(flatten)]
    label: RecordLabel,
    /// `invalid_record` or `quota_exceeded`.
    code: ErrorCode,
    message: String,
}

/// The `type` and `id` as pushed. Both are null if either is not a string.
#[derive(Default, Serialize, Deserialize, ToSchema)]
struct RecordLabel {
    #[serde(rename = "type")]
    #[schema(required)]
    record_type: Option<String>,
    #[schema(required)]
    id: Option<String>,
}

impl PushResponse {
    fn reject(&mut self, json: &RawValue, code: ErrorCode, message: &str) {
        self.rejected.push(RejectedRecord {
            label: serde_json::from_str(json.get()).unwrap_or_default(),
            code,
            message: format!("{message:.MAX_MESSAGE_CHARS$}"),
        });
    }
}

/// Stores each record that is newer than the server's copy.
///
/// Conflicts and rejected records never block the rest of the batch. Safe to retry: identical
/// content is accepted and changes nothing.
#[utoipa::path(tag = "sync", responses(
    (status = 200, description = "No conflicts", body = PushResponse),
    (status = 409, description = "Some conflicts; `accepted` is still committed", body = PushResponse),
    (status = 400, description = "`invalid_request`", body = ErrorResponse),
    (status = 413, description = "`payload_too_large`", body = ErrorResponse),
))]
#[put("/sync/records")]
pub async fn push_records(
    state: web::Data<AppState>,
    session: Session,
    body: web::Json<PushRequest>,
) -> Result<HttpResponse, ApiError> {
    let user_id = session.user_id;
    let records = body.into_inner().records;
    let envelopes: Vec<serde_json::Result<SyncRecord>> = records
        .iter()
        .map(|json| serde_json::from_str(json.get()))
        .collect();
    let keys: Vec<RecordKey> = envelopes
        .iter()
        .flatten()
        .map(SyncRecord::get_key)
        .collect();

    // Validation takes about as long as the lookup, so it runs meanwhile on another thread.
    let validation = web::block(move || validate_records(envelopes, user_id));
    let mut account = LockedAccount::acquire_for_request(&state.pool, user_id).await?;
    let mut batch = BatchMerge::new(find_records(&mut account, &keys).await?);
    let results = validation.await.context("record validation panicked")?;

    let mut response = PushResponse::default();
    for (json, result) in records.iter().zip(results) {
        let record = match result {
            Ok(record) => record,
            Err(message) => {
                response.reject(json, ErrorCode::InvalidRecord, &message);
                continue;
            }
        };
        let key = record.get_key();
        match batch.merge_record(&mut account, record) {
            MergeOutcome::Accepted => response.accepted.push(key),
            MergeOutcome::Conflict(current) => response.conflicts.push(current.try_into()?),
            MergeOutcome::QuotaExceeded => {
                let message = format!("an account holds at most {MAX_RECORDS_PER_ACCOUNT} records");
                response.reject(json, ErrorCode::QuotaExceeded, &message);
            }
        }
    }
    commit_batch(&state, account, &batch).await?;

    let status = if response.conflicts.is_empty() {
        StatusCode::OK
    } else {
        StatusCode::CONFLICT
    };
    Ok(HttpResponse::build(status).json(response))
}

fn validate_records(
    envelopes: Vec<serde_json::Result<SyncRecord>>,
    user_id: Uuid,
) -> Vec<Result<Record, String>> {
    envelopes
        .into_iter()
        .map(|envelope| Record::parse(envelope.map_err(|error| error.to_string())?, user_id))
        .collect()
}

/// Writes the changes of `batch` with a fixed number of statements.
async fn commit_batch(
    state: &AppState,
    mut account: LockedAccount,
    batch: &BatchMerge,
) -> Result<(), ApiError> {
    let changed_records = batch.list_changed_records();
    if changed_records.is_empty() {
        return Ok(());
    }
    let now = state.clock.now();
    upsert_records(
        &mut account,
        &changed_records,
        |key| batch.is_stored(key),
        now,
    )
    .await?;
    discard_photos(&mut account, &batch.purged_photo_keys, now).await?;
    discard_unreferenced_photos(&mut account, &batch.purged_stamp_ids, now).await?;
    account.commit().await?;
    if !batch.purged_stamp_ids.is_empty() {
        state.media_deletion_signal.notify_one();
    }
    Ok(())
}

/// Stops at the first record past the limit: a 2 MiB array can have a million elements.
fn deserialize_batch<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<Box<RawValue>>, D::Error> {
    struct BatchVisitor;

    impl<'de> Visitor<'de> for BatchVisitor {
        type Value = Vec<Box<RawValue>>;

        fn expecting(&self, formatter: &mut std::fmt::Formatter) -> std::fmt::Result {
            write!(
                formatter,
                "an array of at most {MAX_RECORDS_PER_PUSH} records"
            )
        }

        fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<Self::Value, A::Error> {
            let mut records = Vec::new();
            while let Some(record) = sequence.next_element()? {
                if records.len() == MAX_RECORDS_PER_PUSH {
                    let message =
                        format!("records must have at most {MAX_RECORDS_PER_PUSH} elements");
                    return Err(A::Error::custom(message));
                }
                records.push(record);
            }
            Ok(records)
        }
    }

    deserializer.deserialize_seq(BatchVisitor)
}
