//! Record sync: push, pull, live updates, purging and recovery after a restore.

mod changes;
mod cursor;
mod epoch;
mod events;
mod merge;
mod pull;
mod purge;
mod push;
mod record;
mod record_data;
mod relink;
mod repository;
mod validation;

use utoipa_actix_web::service_config::ServiceConfig;

pub use changes::{ChangeHub, ChangeListener, publish_change};
pub use epoch::rotate_sync_epoch;
pub use purge::purge_deleted_stamps;
pub use relink::relink_photos;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(push::push_records)
        .service(pull::pull_records)
        .service(events::stream_events);
}
