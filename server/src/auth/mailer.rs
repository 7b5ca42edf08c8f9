use std::net::IpAddr;
use std::time::Duration;

use anyhow::ensure;
use askama::Template;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use super::EmailAddress;
use super::login_code::CODE_LIFETIME;
use crate::error::ApiError;

const DELIVERY_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Template)]
#[template(path = "login_code_email.html")]
struct HtmlEmail<'a> {
    code: &'a str,
    lifetime_minutes: i64,
}

#[derive(Template)]
#[template(path = "login_code_email.txt")]
struct TextEmail<'a> {
    code: &'a str,
    lifetime_minutes: i64,
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        check_password_encryption(&Url::parse(smtp_url)?)?;
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }

    pub async fn send_login_code(&self, email: &EmailAddress, code: &str) -> Result<(), ApiError> {
        let message = self.build_message(email, code)?;
        let cause = match tokio::time::timeout(DELIVERY_TIMEOUT, self.transport.send(message)).await
        {
            Ok(Ok(_)) => return Ok(()),
            Ok(Err(error)) => match error.status() {
                // The text of an SMTP reply often quotes the recipient, and the cause is logged.
                Some(status) => format!("the server replied with status {status}"),
                None => error.to_string(),
            },
            Err(_) => format!("no reply within {DELIVERY_TIMEOUT:?}"),
        };
        Err(ApiError::EmailUnavailable(cause))
    }

    fn build_message(&self, email: &EmailAddress, code: &str) -> anyhow::Result<Message> {
        let lifetime_minutes = CODE_LIFETIME.num_minutes();
        let text = TextEmail {
            code,
            lifetime_minutes,
        }
        .render()?;
        let html = HtmlEmail {
            code,
            lifetime_minutes,
        }
        .render()?;
        let message_id = format!("<{}@{}>", uuid::Uuid::new_v4(), self.sender.email.domain());
        Ok(Message::builder()
            .from(self.sender.clone())
            .to(email.to_mailbox())
            .message_id(Some(message_id))
            .subject(format!("{code} is your Stamplet code"))
            .multipart(MultiPart::alternative_plain_html(text, html))?)
    }
}

/// lettre logs in without TLS on a plain `smtp://` URL, and also with `tls=opportunistic` if the
/// server does not offer STARTTLS.
fn check_password_encryption(url: &Url) -> anyhow::Result<()> {
    let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    let is_loopback = host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback());
    ensure!(
        url.password().is_none() || requires_tls || is_loopback,
        "a URL with a password must use smtps:// or ?tls=required, unless its host is loopback"
    );
    Ok(())
}
