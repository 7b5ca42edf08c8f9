use anyhow::ensure;
use aws_lc_rs::hmac;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::Serialize;
use serde::de::DeserializeOwned;

const MIN_SECRET_BYTES: usize = 32;

/// The keys derived from `JWT_SECRET`.
pub struct SecretKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    digest_key: hmac::Key,
}

impl SecretKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let secret = secret.as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "expected at least {MIN_SECRET_BYTES} bytes, got {}",
            secret.len()
        );
        // A separate key keeps a stored digest from ever being a valid token signature.
        let digest_secret = hmac::sign(&hmac::Key::new(hmac::HMAC_SHA256, secret), b"digest key");
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation: Validation::new(Algorithm::HS256),
            digest_key: hmac::Key::new(hmac::HMAC_SHA256, digest_secret.as_ref()),
        })
    }

    pub fn sign_token(&self, claims: &impl Serialize) -> anyhow::Result<String> {
        let header = Header::new(Algorithm::HS256);
        Ok(jsonwebtoken::encode(&header, claims, &self.encoding_key)?)
    }

    /// Returns the claims of a token whose signature and expiry are valid.
    pub fn verify_token<Claims: DeserializeOwned>(&self, token: &str) -> Option<Claims> {
        let token = jsonwebtoken::decode(token, &self.decoding_key, &self.validation).ok()?;
        Some(token.claims)
    }

    /// Returns the HMAC of `value`. `purpose` separates the digests of equal values.
    pub fn compute_digest(&self, purpose: &str, value: &str) -> Vec<u8> {
        let message = format!("{purpose}\0{value}");
        hmac::sign(&self.digest_key, message.as_bytes())
            .as_ref()
            .to_vec()
    }
}
