//! Decides which copy of each pushed record the server keeps.

use std::cmp::Ordering;
use std::collections::HashMap;

use uuid::Uuid;

use super::record::{Record, RecordKey};
use crate::account::LockedAccount;

pub const MAX_RECORDS_PER_ACCOUNT: i64 = 500_000;

pub enum MergeOutcome {
    Accepted,
    /// The server's copy won.
    Conflict(Record),
    QuotaExceeded,
}

/// The server's copies of the records in one push. A key that a push repeats is merged once per
/// occurrence and written once.
pub struct BatchMerge {
    stored: HashMap<RecordKey, Record>,
    changed: HashMap<RecordKey, Record>,
    /// The stamps that this push purged, and their photos.
    pub purged_stamp_ids: Vec<Uuid>,
    pub purged_photo_keys: Vec<String>,
}

impl BatchMerge {
    pub fn new(stored: Vec<Record>) -> Self {
        Self {
            stored: stored
                .into_iter()
                .map(|record| (record.get_key(), record))
                .collect(),
            changed: HashMap::new(),
            purged_stamp_ids: Vec::new(),
            purged_photo_keys: Vec::new(),
        }
    }

    /// Merges one record and updates the counters of `account`.
    pub fn merge_record(
        &mut self,
        account: &mut LockedAccount,
        mut pushed: Record,
    ) -> MergeOutcome {
        let key = pushed.get_key();
        match self.changed.get(&key).or_else(|| self.stored.get(&key)) {
            Some(current) if is_identical(&pushed, current) => return MergeOutcome::Accepted,
            Some(current) if !supersedes(&pushed, current) => {
                return MergeOutcome::Conflict(current.clone());
            }
            Some(current) => pushed.photo_key = current.photo_key.clone(),
            None if account.record_count >= MAX_RECORDS_PER_ACCOUNT => {
                return MergeOutcome::QuotaExceeded;
            }
            None => account.record_count += 1,
        }
        if pushed.is_purged() {
            self.purged_stamp_ids.push(pushed.id);
            if let Some(photo_key) = pushed.photo_key.take() {
                account.photo_count -= 1;
                self.purged_photo_keys.push(photo_key);
            }
        }
        pushed.revision = account.allocate_revision();
        self.changed.insert(key, pushed);
        MergeOutcome::Accepted
    }

    /// Returns whether `key` had a row before this push.
    pub fn is_stored(&self, key: RecordKey) -> bool {
        self.stored.contains_key(&key)
    }

    /// Returns the records to write, in revision order so that a pull reads adjacent rows.
    pub fn list_changed_records(&self) -> Vec<&Record> {
        let mut records: Vec<&Record> = self.changed.values().collect();
        records.sort_unstable_by_key(|record| record.revision);
        records
    }
}

fn is_identical(pushed: &Record, current: &Record) -> bool {
    pushed.updated_at == current.updated_at
        && pushed.deleted_at == current.deleted_at
        && pushed.data == current.data
}

/// The latest `updatedAt` wins. In a tie a purged stamp wins, and otherwise the server's copy.
fn supersedes(pushed: &Record, current: &Record) -> bool {
    match pushed.updated_at.cmp(&current.updated_at) {
        Ordering::Greater => true,
        Ordering::Equal => pushed.is_purged() && !current.is_purged(),
        Ordering::Less => false,
    }
}
