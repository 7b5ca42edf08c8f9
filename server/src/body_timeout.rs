use std::cell::Cell;
use std::rc::Rc;
use std::time::Duration;

use actix_web::HttpMessage;
use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::PayloadError;
use actix_web::http::Method;
use actix_web::middleware::Next;
use futures_util::{StreamExt, stream};

use crate::error::ApiError;

/// Answers 408 if a handler waits `timeout` for the next chunk of the request body. The whole body
/// can take any time, so a slow upload succeeds as long as it progresses.
pub async fn enforce_body_timeout(
    timeout: Duration,
    mut request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    // The only GET payload that a handler reads is a WebSocket, which has its own heartbeat.
    if request.method() == Method::GET {
        return next.call(request).await;
    }
    let is_timed_out = Rc::new(Cell::new(false));
    let initial_state = (request.take_payload(), is_timed_out.clone());
    let chunks = stream::unfold(
        initial_state,
        move |(mut payload, is_timed_out)| async move {
            let result = tokio::time::timeout(timeout, payload.next()).await;
            let chunk = result.unwrap_or_else(|_| {
                is_timed_out.set(true);
                Some(Err(PayloadError::Incomplete(None)))
            })?;
            Some((chunk, (payload, is_timed_out)))
        },
    );
    request.set_payload(chunks.fuse().boxed_local().into());

    let response = next.call(request).await?;
    // Each extractor reports a payload error in its own way, so its response is replaced.
    if is_timed_out.get() {
        return Ok(response.error_response(ApiError::RequestTimeout(timeout)));
    }
    Ok(response)
}
