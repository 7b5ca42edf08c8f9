//! A photo key is `{stamp id}_{random id}`. The stamp id finds the record without another index,
//! and the random id keeps an upload from overwriting a photo that is scheduled for deletion.
//! The SQL function `get_stamp_id` parses the same format.

use uuid::Uuid;

pub fn generate_photo_key(stamp_id: Uuid) -> String {
    format!("{}_{}", stamp_id.simple(), Uuid::new_v4().simple())
}

/// Returns `None` if `photo_key` is malformed.
pub fn get_stamp_id(photo_key: &str) -> Option<Uuid> {
    let (stamp_id, random_id) = photo_key.split_once('_')?;
    random_id.parse::<Uuid>().and(stamp_id.parse()).ok()
}
