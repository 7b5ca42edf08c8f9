//! Carries change notifications from any instance's transactions to this instance's WebSockets.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use sqlx::postgres::{PgListener, PgNotification};
use sqlx::{PgConnection, PgPool};
use tokio::sync::watch;
use tokio::time::timeout;
use uuid::Uuid;

const NOTIFICATION_CHANNEL: &str = "account_changes";
const ALL_ACCOUNTS_PAYLOAD: &str = "*";
const PING_INTERVAL: Duration = Duration::from_secs(15);
const PING_TIMEOUT: Duration = Duration::from_secs(5);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Notifies the account's WebSockets when the transaction on `connection` commits.
pub async fn publish_change(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    publish_payload(connection, &user_id.to_string()).await
}

pub async fn publish_change_to_all_accounts(connection: &mut PgConnection) -> sqlx::Result<()> {
    publish_payload(connection, ALL_ACCOUNTS_PAYLOAD).await
}

async fn publish_payload(connection: &mut PgConnection, payload: &str) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_notify($1, $2)", NOTIFICATION_CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}

/// The accounts that have a WebSocket on this instance. A watch channel merges the changes that a
/// slow client has not read, so no queue grows.
#[derive(Default)]
pub struct ChangeHub(Mutex<HashMap<Uuid, watch::Sender<()>>>);

impl ChangeHub {
    pub fn subscribe(&self, user_id: Uuid) -> watch::Receiver<()> {
        self.lock_senders().entry(user_id).or_default().subscribe()
    }

    pub fn remove_unused_channels(&self) {
        self.lock_senders().retain(|_, sender| !sender.is_closed());
    }

    fn notify_account(&self, user_id: Uuid) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            sender.send_replace(());
        }
    }

    fn notify_all_accounts(&self) {
        for sender in self.lock_senders().values() {
            sender.send_replace(());
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct ChangeListener(PgListener);

impl ChangeListener {
    pub async fn connect(pool: &PgPool) -> sqlx::Result<Self> {
        let mut listener = PgListener::connect_with(pool).await?;
        listener.eager_reconnect(false);
        listener.listen(NOTIFICATION_CHANNEL).await?;
        Ok(Self(listener))
    }

    /// Runs until it is dropped.
    pub async fn forward_changes(mut self, pool: &PgPool, hub: &ChangeHub) {
        loop {
            while let Some(notification) = self.receive_notification().await {
                match notification.payload().parse() {
                    Ok(user_id) => hub.notify_account(user_id),
                    Err(_) => hub.notify_all_accounts(),
                }
            }
            tracing::warn!("the change listener lost its database connection");
            self = Self::reconnect(pool).await;
            // The notifications sent in between are lost, so any account may have changed.
            hub.notify_all_accounts();
        }
    }

    /// Returns `None` when the connection is lost. A failover or a NAT gateway can drop it without
    /// closing it, which only a ping detects.
    async fn receive_notification(&mut self) -> Option<PgNotification> {
        loop {
            // Unlike `recv`, `try_recv` reports a closed connection.
            if let Ok(result) = timeout(PING_INTERVAL, self.0.try_recv()).await {
                return result.ok().flatten();
            }
            let ping = sqlx::query("SELECT 1").execute(&mut self.0);
            timeout(PING_TIMEOUT, ping).await.ok()?.ok()?;
        }
    }

    async fn reconnect(pool: &PgPool) -> Self {
        loop {
            match Self::connect(pool).await {
                Ok(listener) => return listener,
                Err(error) => tracing::warn!("the change listener cannot reconnect: {error}"),
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    }
}
