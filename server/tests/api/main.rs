//! Tests of the server over HTTP. Each test has its own PostgreSQL database, port, media directory
//! and SMTP listener.

#![allow(clippy::unwrap_used)]

mod account;
mod billing;
mod body_timeout;
mod commands;
mod concurrency;
mod events;
mod http;
mod isolation;
mod jobs;
mod login_code;
mod media;
mod migrations;
mod oauth;
mod photo_relink;
mod pull;
mod push;
mod query_plans;
mod rate_limits;
mod record_validation;
mod restore;
mod robustness;
mod session;
mod smtp_url;
mod support;
mod text_validation;
mod upload_limits;
