use futures_util::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{WAIT_TIMEOUT, json};

pub struct Socket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    pub async fn connect(base_url: &str, first_message: String) -> Self {
        let url = format!("{}/sync/events", base_url.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream.send(Message::text(first_message)).await.unwrap();
        Self(stream)
    }

    pub async fn expect_event(&mut self, event_type: &str) {
        let expected = Message::text(json!({ "type": event_type }).to_string());
        assert_eq!(self.receive_message().await, expected);
    }

    pub async fn expect_close(&mut self, code: u16) {
        match self.receive_message().await {
            Message::Close(Some(frame)) => assert_eq!(u16::from(frame.code), code),
            message => panic!("expected close code {code}, got {message:?}"),
        }
    }

    /// Checks that the next message is the answer to a ping, so no event came before it.
    pub async fn expect_no_event(&mut self) {
        self.0.send(Message::Ping("probe".into())).await.unwrap();
        assert_eq!(self.receive_message().await, Message::Pong("probe".into()));
    }

    /// Skips the server's heartbeats.
    async fn receive_message(&mut self) -> Message {
        let receive = async {
            loop {
                let message = self.0.next().await.unwrap().unwrap();
                if !message.is_ping() {
                    return message;
                }
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, receive)
            .await
            .expect("no WebSocket message arrived")
    }
}
