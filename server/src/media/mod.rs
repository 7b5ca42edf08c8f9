//! Photo upload, download, storage and deletion.

mod body_limit;
mod deletion;
mod download;
mod photo;
mod photo_key;
mod store;
mod upload;

use utoipa_actix_web::service_config::ServiceConfig;

pub use deletion::{
    DeletionReason, delete_due_media, discard_account_photos, discard_photos,
    discard_unreferenced_photos, schedule_media_deletion,
};
pub use photo::PhotoProcessor;
pub use photo_key::get_stamp_id;
pub use store::{MediaStore, PhotoListing};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .app_data(upload::build_multipart_config())
        .service(upload::upload_photo)
        .service(download::download_photo)
        .service(download::download_thumbnail);
}
