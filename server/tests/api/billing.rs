use chrono::TimeDelta;
use stamplet_server::billing::{ProductId, grant_membership};

use crate::support::*;

async fn grant_weeks(app: &TestApp, week_count: u32) {
    let (state, email) = (&app.instance.state, EMAIL.parse().unwrap());
    let now = state.clock.now();
    grant_membership(&state.pool, &email, ProductId::Weekly, week_count, now)
        .await
        .unwrap();
}

#[tokio::test]
async fn new_account_has_no_entitlement() {
    let (app, client) = spawn_signed_in_app().await;

    let expected = json!({
        "status": "none", "productId": null, "expiresAt": null,
        "checkedAt": app.get_time_after(TimeDelta::zero()),
    });
    assert_eq!(client.get_entitlement().await, expected);
}

#[tokio::test]
async fn products_offer_the_trial_until_it_is_used() {
    let (_app, client) = spawn_signed_in_app().await;
    let build_expected = |trial_days: u32| {
        json!({ "products": [
            { "id": "yearly", "period": "year", "priceCents": 2999, "currency": "USD", "trialDays": trial_days },
            { "id": "weekly", "period": "week", "priceCents": 199, "currency": "USD", "trialDays": 0 },
        ]})
    };

    assert_eq!(
        client.get("/billing/products").await.expect_json(200),
        build_expected(7)
    );
    client.purchase_product("yearly").await.expect_status(200);
    assert_eq!(
        client.get("/billing/products").await.expect_json(200),
        build_expected(0)
    );
}

#[tokio::test]
async fn first_yearly_purchase_starts_a_seven_day_trial() {
    let (app, client) = spawn_signed_in_app().await;

    let entitlement = client.purchase_product("yearly").await.expect_json(200);

    assert_eq!(entitlement["productId"], "yearly");
    assert_eq!(
        entitlement["expiresAt"],
        app.get_time_after(TimeDelta::days(7))
    );
    app.advance_clock(TimeDelta::days(7) - TimeDelta::seconds(1));
    assert_eq!(client.get_entitlement().await["status"], "trial");
    app.advance_clock(TimeDelta::seconds(1));
    assert_eq!(client.get_entitlement().await["status"], "expired");
}

#[tokio::test]
async fn weekly_purchase_needs_payment_and_changes_nothing() {
    let (_app, client) = spawn_signed_in_app().await;

    client
        .purchase_product("weekly")
        .await
        .expect_error(402, "payment_required");

    assert_eq!(client.get_entitlement().await["status"], "none");
}

#[tokio::test]
async fn trial_cannot_start_again_after_a_paid_period() {
    let (app, client) = spawn_signed_in_app().await;
    client.purchase_product("yearly").await.expect_status(200);
    grant_weeks(&app, 1).await;
    app.advance_clock(TimeDelta::days(30));

    client
        .purchase_product("yearly")
        .await
        .expect_error(402, "payment_required");
}

#[tokio::test]
async fn trial_never_replaces_a_paid_period() {
    let (app, client) = spawn_signed_in_app().await;
    grant_weeks(&app, 4).await;
    let paid_entitlement = client.get_entitlement().await;

    client
        .purchase_product("yearly")
        .await
        .expect_error(402, "payment_required");

    assert_eq!(client.get_entitlement().await, paid_entitlement);
}

#[tokio::test]
async fn unknown_product_is_rejected() {
    let (_app, client) = spawn_signed_in_app().await;

    client
        .purchase_product("lifetime")
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn grant_adds_to_the_remaining_time() {
    let (app, client) = spawn_signed_in_app().await;
    client.purchase_product("yearly").await.expect_status(200);

    grant_weeks(&app, 2).await;

    let entitlement = client.get_entitlement().await;
    assert_eq!(entitlement["status"], "active");
    assert_eq!(
        entitlement["expiresAt"],
        app.get_time_after(TimeDelta::days(21))
    );
}

#[tokio::test]
async fn grant_after_expiry_starts_now() {
    let (app, client) = spawn_signed_in_app().await;
    grant_weeks(&app, 1).await;
    app.advance_clock(TimeDelta::days(30));

    grant_weeks(&app, 1).await;

    assert_eq!(
        client.get_entitlement().await["expiresAt"],
        app.get_time_after(TimeDelta::days(7))
    );
}

#[tokio::test]
async fn expired_membership_still_syncs() {
    let (app, client) = spawn_signed_in_app().await;
    client.purchase_product("yearly").await.expect_status(200);
    app.advance_clock(TimeDelta::days(30));

    let stamp = client.create_stamp_with_photo().await;

    assert_eq!(client.pull_records().await, [stamp]);
}
