//! Membership: one free trial per account, and paid periods that the operator grants.

mod membership;
mod product;
mod routes;

pub use membership::grant_membership;
pub use product::ProductId;
pub use routes::configure_routes;
