use reqwest::Method;

use crate::support::*;

/// Returns the app, the client of an account with one stamp and photo, that stamp, and the client
/// of another account.
async fn spawn_two_accounts() -> (TestApp, Client, Value, Client) {
    let (app, owner) = spawn_signed_in_app().await;
    let stamp = owner.create_stamp_with_photo().await;
    let other = app.sign_in(OTHER_EMAIL).await;
    (app, owner, stamp, other)
}

#[tokio::test]
async fn every_route_that_is_not_public_needs_a_token() {
    let app = spawn_app().await;
    let document = json!(stamplet_server::routes::build_openapi());
    let mut public_routes = Vec::new();

    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            let method: Method = method.to_uppercase().parse().unwrap();
            if operation["security"] == json!([{}]) {
                public_routes.push(format!("{method} {path}"));
            } else {
                let reply = app.instance.client.send_json(method, path, "{}").await;
                reply.expect_error(401, "unauthorized");
            }
        }
    }

    let expected = "GET /auth/authorize, POST /auth/request, POST /auth/token, POST /auth/verify, \
        GET /health, GET /sync/events";
    assert_eq!(public_routes.join(", "), expected);
}

#[tokio::test]
async fn pull_returns_nothing_of_another_account() {
    let (_app, _owner, _stamp, other) = spawn_two_accounts().await;

    let own_stamp = other.create_stamp().await;

    assert_eq!(other.pull_records().await, [own_stamp]);
}

#[tokio::test]
async fn push_does_not_reveal_the_same_id_in_another_account() {
    let (_app, _owner, stamp, other) = spawn_two_accounts().await;

    other
        .store_record(&edit_caption(&stamp, "Mine", EARLIER_TIME))
        .await;

    assert_eq!(
        other.pull_records().await[0]["data"]["photoRemoteKey"],
        Value::Null
    );
}

#[tokio::test]
async fn purge_does_not_change_the_same_id_in_another_account() {
    let (_app, owner, stamp, other) = spawn_two_accounts().await;
    other.store_record(&stamp).await;

    other
        .store_record(&build_tombstone(&stamp, LATER_TIME))
        .await;

    owner.get(&get_photo_path(&stamp)).await.expect_status(200);
    assert_eq!(owner.pull_records().await, [stamp]);
}

#[tokio::test]
async fn photo_of_another_account_looks_like_a_missing_one() {
    let (_app, _owner, stamp, other) = spawn_two_accounts().await;
    other.store_record(&stamp).await;
    let missing = other.get("/media/unknown").await.expect_json(404);

    for suffix in ["", "/thumbnail"] {
        let reply = other
            .get(&format!("{}{suffix}", get_photo_path(&stamp)))
            .await;
        assert_eq!(reply.expect_json(404), missing);
    }
}

#[tokio::test]
async fn upload_to_a_stamp_of_another_account_looks_like_a_missing_stamp() {
    let (_app, owner, stamp, other) = spawn_two_accounts().await;
    let missing = other
        .upload_photo(&build_record("stamp"))
        .await
        .expect_json(404);

    assert_eq!(other.upload_photo(&stamp).await.expect_json(404), missing);

    assert_eq!(owner.pull_records().await, [stamp]);
}

#[tokio::test]
async fn settings_belong_to_one_account() {
    let (_app, owner, _stamp, other) = spawn_two_accounts().await;

    other
        .update_user(json!({ "onboardingDone": true }))
        .await
        .expect_status(200);

    assert_eq!(owner.get_user().await["onboardingDone"], false);
}

#[tokio::test]
async fn trial_belongs_to_one_account() {
    let (_app, owner, _stamp, other) = spawn_two_accounts().await;

    other.purchase_product("yearly").await.expect_status(200);

    assert_eq!(owner.get_entitlement().await["status"], "none");
    let body = owner.get("/billing/products").await.expect_json(200);
    assert_eq!(body["products"][0]["trialDays"], 7);
}

#[tokio::test]
async fn socket_gets_no_event_of_another_account() {
    let (app, client) = spawn_signed_in_app().await;
    let other = app.sign_in(OTHER_EMAIL).await;
    let mut socket = client.subscribe_to_changes().await;
    let mut other_socket = other.subscribe_to_changes().await;

    for _ in 0..2 {
        other.create_stamp().await;
        other_socket.expect_event("changed").await;
    }

    socket.expect_no_event().await;
}

#[tokio::test]
async fn account_deletion_keeps_other_accounts() {
    let (app, owner, stamp, other) = spawn_two_accounts().await;
    other.store_record(&stamp).await;
    other.upload_photo(&stamp).await.expect_status(200);

    other.delete("/account").await.expect_status(204);

    app.wait_for_photo_count(1).await;
    owner.get(&get_photo_path(&stamp)).await.expect_status(200);
    assert_eq!(owner.pull_records().await, [stamp]);
}
