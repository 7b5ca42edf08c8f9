use std::fmt;

use serde::Deserialize;
use uuid::Uuid;

/// A position in one account's sequence of changes. Clients treat its text as opaque.
#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "String")]
pub struct Cursor {
    pub epoch: Uuid,
    pub revision: i64,
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.split_once('.')
            .and_then(|(epoch, revision)| {
                Some(Self {
                    epoch: epoch.parse().ok()?,
                    revision: revision.parse().ok().filter(|revision| *revision >= 0)?,
                })
            })
            .ok_or("since must be the cursor of an earlier pull")
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{}", self.epoch.simple(), self.revision)
    }
}
