mod app;
mod client;
pub mod database;
mod field_check;
mod fixtures;
mod process;
mod smtp;
mod socket;

use std::time::{Duration, Instant};

pub use app::*;
pub use client::*;
pub use field_check::*;
pub use fixtures::*;
pub use process::*;
pub use serde_json::{Value, json};

/// The longest that any test waits for a condition.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(30);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

pub async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
