use actix_web::HttpMessage;
use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::PayloadError;
use actix_web::middleware::Next;
use futures_util::StreamExt;

/// Fails the request's payload with `Overflow` after `MAX_BYTES`. The multipart extractor's own
/// limit counts only field contents, so it would read an endless preamble.
pub async fn limit_body_size<const MAX_BYTES: usize>(
    mut request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let mut byte_count = 0;
    let payload = request.take_payload().map(move |chunk| {
        let chunk = chunk?;
        byte_count += chunk.len();
        if byte_count > MAX_BYTES {
            return Err(PayloadError::Overflow);
        }
        Ok(chunk)
    });
    request.set_payload(payload.boxed_local().into());
    next.call(request).await
}
