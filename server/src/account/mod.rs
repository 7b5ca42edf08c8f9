//! The User record, its row lock, and account deletion.

mod lock;
mod routes;
mod user;

pub use lock::LockedAccount;
pub use routes::configure_routes;
pub use user::{User, find_or_create_user, find_user};
