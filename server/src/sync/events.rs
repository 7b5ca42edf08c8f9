use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_ws::{CloseCode, Message, MessageStream};
use serde::Deserialize;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};

use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;

const MAX_FRAME_BYTES: usize = 4096;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const READY_MESSAGE: &str = r#"{"type":"ready"}"#;
const CHANGED_MESSAGE: &str = r#"{"type":"changed"}"#;
const UNAUTHORIZED_CLOSE_CODE: CloseCode = CloseCode::Other(4401);

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

/// Opens a WebSocket that reports changes to the account.
///
/// The client's first message is `{"token": "..."}`. The server answers `{"type":"ready"}` and then
/// sends `{"type":"changed"}` whenever the client should pull. It closes with code 4401 when the
/// token is refused or its session is revoked.
#[utoipa::path(tag = "sync", security(()), responses(
    (status = 101, description = "The WebSocket is open"),
    (status = 400, description = "`invalid_request`: not a WebSocket handshake", body = ErrorResponse),
))]
#[get("/sync/events")]
pub async fn stream_events(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> Result<HttpResponse, ApiError> {
    let (response, mut socket, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::InvalidRequest(error.to_string()))?;
    let mut messages = messages.max_frame_size(MAX_FRAME_BYTES);
    actix_web::rt::spawn(async move {
        let close_code = tokio::select! {
            Err(close_code) = serve_socket(&state, &mut socket, &mut messages) => close_code,
            () = state.shutdown.cancelled() => CloseCode::Restart,
        };
        // An error means that the peer has already disconnected.
        let _ = send_frame(socket.close(Some(close_code.into()))).await;
    });
    Ok(response)
}

/// Runs until the socket must close, and returns the close code as its error.
async fn serve_socket(
    state: &AppState,
    socket: &mut actix_ws::Session,
    messages: &mut MessageStream,
) -> Result<std::convert::Infallible, CloseCode> {
    let token = receive_token(messages).await?;
    let session = Session::decode_token(state, &token).map_err(convert_session_error)?;
    // Subscribe before the session check, so that no revocation falls between the two.
    let mut changes = state.change_hub.subscribe(session.user_id);
    session
        .require_active(state)
        .await
        .map_err(convert_session_error)?;
    send_frame(socket.text(READY_MESSAGE)).await?;

    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_pong_pending = false;
    loop {
        tokio::select! {
            Ok(()) = changes.changed() => {
                // Revoking a session also publishes a change, which ends its sockets here.
                session.require_active(state).await.map_err(convert_session_error)?;
                send_frame(socket.text(CHANGED_MESSAGE)).await?;
            }
            _ = heartbeat.tick() => {
                if is_pong_pending {
                    return Err(CloseCode::Away);
                }
                is_pong_pending = true;
                send_frame(socket.ping(b"")).await?;
            }
            message = messages.recv() => match message {
                Some(Ok(Message::Pong(_))) => is_pong_pending = false,
                Some(Ok(Message::Ping(bytes))) => send_frame(socket.pong(&bytes)).await?,
                Some(Ok(Message::Close(_))) | None => return Err(CloseCode::Normal),
                Some(Ok(_)) => {}
                Some(Err(_)) => return Err(CloseCode::Protocol),
            },
        }
    }
}

async fn receive_token(messages: &mut MessageStream) -> Result<String, CloseCode> {
    // A slow network is not a refused token: 4401 would sign the user out.
    let message = timeout(AUTHENTICATION_TIMEOUT, messages.recv())
        .await
        .map_err(|_| CloseCode::Policy)?;
    let Some(Ok(Message::Text(text))) = message else {
        return Err(CloseCode::Protocol);
    };
    let message: AuthenticationMessage =
        serde_json::from_str(&text).map_err(|_| UNAUTHORIZED_CLOSE_CODE)?;
    Ok(message.token)
}

/// Sending waits while the peer does not read, so it has a timeout.
async fn send_frame(
    frame: impl Future<Output = Result<(), actix_ws::Closed>>,
) -> Result<(), CloseCode> {
    match timeout(SEND_TIMEOUT, frame).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseCode::Away),
    }
}

fn convert_session_error(error: ApiError) -> CloseCode {
    if let ApiError::Unauthorized = error {
        return UNAUTHORIZED_CLOSE_CODE;
    }
    tracing::error!("cannot check the session of a WebSocket: {error}");
    CloseCode::Error
}
