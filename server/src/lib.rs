//! The Stamplet server: accounts, record sync, photo storage and membership.

pub mod account;
pub mod application;
pub mod auth;
pub mod billing;
mod body_timeout;
mod connection;
pub mod database;
pub mod error;
pub mod jobs;
pub mod media;
pub mod routes;
pub mod settings;
pub mod state;
pub mod sync;
pub mod telemetry;
pub mod time;
