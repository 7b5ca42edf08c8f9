use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};

use super::socket::Socket;
use super::{Value, WAIT_TIMEOUT, build_record, encode_jpeg, json};

pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl Reply {
    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn expect_status(self, status: u16) -> Self {
        assert_eq!(self.status, status, "body: {:.500}", self.get_text());
        self
    }

    #[track_caller]
    pub fn expect_json(self, status: u16) -> Value {
        serde_json::from_slice(&self.expect_status(status).body).unwrap()
    }

    /// Checks the status and the error code, and returns the message.
    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> String {
        let body = self.expect_json(status);
        assert_eq!(body["error"]["code"], code);
        body["error"]["message"].as_str().unwrap().to_owned()
    }
}

pub async fn send_request(request: RequestBuilder) -> Reply {
    let response = request.send().await.unwrap();
    Reply {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap().to_vec(),
    }
}

#[derive(Clone)]
pub struct Client {
    pub base_url: String,
    pub token: Option<String>,
    http: reqwest::Client,
}

impl Client {
    pub fn new(base_url: String) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .timeout(WAIT_TIMEOUT);
        Self {
            base_url,
            token: None,
            http: http.pool_max_idle_per_host(0).build().unwrap(),
        }
    }

    pub fn with_token(&self, token: &Value) -> Self {
        Self {
            token: Some(token.as_str().unwrap().to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Reply {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Reply {
        self.send_json(Method::POST, path, body.to_string()).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: impl Into<Vec<u8>>) -> Reply {
        let request = self
            .build_request(method, path)
            .header("Content-Type", "application/json");
        send_request(request.body(body.into())).await
    }

    pub async fn request_code(&self, email: &str) -> Reply {
        self.post("/auth/request", json!({ "email": email })).await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Reply {
        self.post("/auth/verify", json!({ "email": email, "code": code }))
            .await
    }

    pub async fn get_user(&self) -> Value {
        self.get("/account").await.expect_json(200)
    }

    pub async fn update_user(&self, fields: Value) -> Reply {
        self.send_json(Method::PATCH, "/account", fields.to_string())
            .await
    }

    pub async fn purchase_product(&self, product_id: &str) -> Reply {
        self.post("/billing/purchases", json!({ "productId": product_id }))
            .await
    }

    pub async fn get_entitlement(&self) -> Value {
        self.get("/billing/entitlement").await.expect_json(200)
    }

    pub async fn push_text(&self, body: impl Into<Vec<u8>>) -> Reply {
        self.send_json(Method::PUT, "/sync/records", body).await
    }

    pub async fn push_records(&self, records: &[Value]) -> Reply {
        self.push_text(json!({ "records": records }).to_string())
            .await
    }

    /// Pushes `record` and checks that it is accepted.
    pub async fn store_record(&self, record: &Value) {
        let result = self
            .push_records(std::slice::from_ref(record))
            .await
            .expect_json(200);
        assert_eq!(result["rejected"], json!([]));
    }

    pub async fn pull_since(&self, cursor: &Value) -> Reply {
        self.get(&format!("/sync/records?since={}", cursor.as_str().unwrap()))
            .await
    }

    pub async fn get_cursor(&self) -> Value {
        self.get("/sync/records").await.expect_json(200)["cursor"].take()
    }

    /// Returns the first 1,000 records of the account.
    pub async fn pull_records(&self) -> Vec<Value> {
        let mut page = self.get("/sync/records?limit=1000").await.expect_json(200);
        serde_json::from_value(page["records"].take()).unwrap()
    }

    pub async fn upload_file(&self, stamp: &Value, file: Vec<u8>) -> Reply {
        let form = Form::new()
            .text("stampId", stamp["id"].as_str().unwrap().to_owned())
            .part("file", Part::bytes(file).file_name("photo.jpg"));
        send_request(self.build_request(Method::POST, "/media").multipart(form)).await
    }

    pub async fn upload_photo(&self, stamp: &Value) -> Reply {
        self.upload_file(stamp, encode_jpeg(16, 16)).await
    }

    pub async fn create_stamp(&self) -> Value {
        let stamp = build_record("stamp");
        self.store_record(&stamp).await;
        stamp
    }

    /// Returns the stamp as a pull would, with its `photoRemoteKey`.
    pub async fn create_stamp_with_photo(&self) -> Value {
        let mut stamp = self.create_stamp().await;
        let mut upload = self.upload_photo(&stamp).await.expect_json(200);
        stamp["data"]["photoRemoteKey"] = upload["photoRemoteKey"].take();
        stamp
    }

    /// Opens a WebSocket and sends this client's token.
    pub async fn open_socket(&self) -> Socket {
        Socket::connect(&self.base_url, json!({ "token": self.token }).to_string()).await
    }

    /// Opens a WebSocket and waits until it is ready.
    pub async fn subscribe_to_changes(&self) -> Socket {
        let mut socket = self.open_socket().await;
        socket.expect_event("ready").await;
        socket
    }
}
