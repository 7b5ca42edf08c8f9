use std::str::FromStr;

use lettre::message::Mailbox;

use crate::error::ApiError;

const MAX_ADDRESS_BYTES: usize = 254;

/// A trimmed, lowercased address that SMTP can deliver to.
#[derive(Clone)]
pub struct EmailAddress(Mailbox);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        self.0.email.as_ref()
    }

    pub fn to_mailbox(&self) -> Mailbox {
        self.0.clone()
    }
}

impl FromStr for EmailAddress {
    type Err = ApiError;

    fn from_str(text: &str) -> Result<Self, ApiError> {
        let normalized = text.trim().to_lowercase();
        if normalized.len() > MAX_ADDRESS_BYTES || normalized.contains(char::is_control) {
            return Err(ApiError::InvalidEmail);
        }
        let mailbox: Mailbox = normalized.parse().map_err(|_| ApiError::InvalidEmail)?;
        // The comparison refuses a display name, which would give one inbox many accounts.
        if mailbox.email.to_string() != normalized || !mailbox.email.domain().contains('.') {
            return Err(ApiError::InvalidEmail);
        }
        Ok(Self(mailbox))
    }
}
