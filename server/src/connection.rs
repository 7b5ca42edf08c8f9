//! Bounds the memory of idle HTTP connections. Actix keeps a connection's buffers at the size that
//! they have grown to until the connection closes.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::ConnectionType;
use actix_web::http::header::{ContentLength, Header};
use actix_web::middleware::Next;

/// Longer than the usual 60 seconds of a proxy, so that the proxy closes an idle connection first
/// and never sends a request on one that the server is closing.
pub const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
/// The initial size of the write buffer, so that a streamed photo does not enlarge it.
pub const WRITE_BUFFER_BYTES: usize = 8 * 1024;
const MAX_KEEP_ALIVE_BODY_BYTES: usize = 16 * 1024;

/// Frees the read buffer, which one photo enlarges to about 256 KiB.
pub async fn close_after_large_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let is_large = ContentLength::parse(&request)
        .is_ok_and(|length| length.into_inner() > MAX_KEEP_ALIVE_BODY_BYTES);
    let mut response = next.call(request).await?;
    if is_large {
        let head = response.response_mut().head_mut();
        head.set_connection_type(ConnectionType::Close);
    }
    Ok(response)
}
