use actix_web::{get, post, web};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::membership::{Membership, find_membership, start_trial};
use super::product::{Product, ProductId, build_products};
use crate::auth::Session;
use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;
use crate::time::Timestamp;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_products)
        .service(get_entitlement)
        .service(purchase_product);
}

#[derive(Serialize, ToSchema)]
struct ProductList {
    products: Vec<Product>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PurchaseRequest {
    product_id: ProductId,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum EntitlementStatus {
    None,
    Trial,
    Active,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Entitlement {
    status: EntitlementStatus,
    #[schema(required)]
    product_id: Option<ProductId>,
    #[schema(required)]
    expires_at: Option<Timestamp>,
    checked_at: Timestamp,
}

impl Entitlement {
    fn new(membership: Option<&Membership>, now: DateTime<Utc>) -> Self {
        Self {
            status: match membership {
                None => EntitlementStatus::None,
                Some(membership) if membership.expires_at <= now => EntitlementStatus::Expired,
                Some(membership) if membership.is_trial => EntitlementStatus::Trial,
                Some(_) => EntitlementStatus::Active,
            },
            product_id: membership.map(|membership| membership.product_id),
            expires_at: membership.map(|membership| membership.expires_at.into()),
            checked_at: now.into(),
        }
    }
}

/// Lists the plans, with the trial that this account can still start.
#[utoipa::path(tag = "billing", responses(
    (status = 200, description = "The yearly and weekly plans", body = ProductList),
))]
#[get("/billing/products")]
async fn list_products(
    state: web::Data<AppState>,
    session: Session,
) -> Result<web::Json<ProductList>, ApiError> {
    let membership = find_membership(&state.pool, session.user_id).await?;
    let products = build_products(membership.is_some_and(|membership| membership.has_used_trial));
    Ok(web::Json(ProductList { products }))
}

/// Returns the account's membership status.
#[utoipa::path(tag = "billing", responses(
    (status = 200, description = "The entitlement", body = Entitlement),
))]
#[get("/billing/entitlement")]
async fn get_entitlement(
    state: web::Data<AppState>,
    session: Session,
) -> Result<web::Json<Entitlement>, ApiError> {
    let membership = find_membership(&state.pool, session.user_id).await?;
    Ok(web::Json(Entitlement::new(
        membership.as_ref(),
        state.clock.now(),
    )))
}

/// Starts the trial on the account's first purchase of the yearly plan.
///
/// Any other purchase, including a retry after a success, answers 402 and changes nothing.
#[utoipa::path(tag = "billing", responses(
    (status = 200, description = "The trial has started", body = Entitlement),
    (status = 400, description = "`invalid_request`", body = ErrorResponse),
    (status = 402, description = "`payment_required`", body = ErrorResponse),
))]
#[post("/billing/purchases")]
async fn purchase_product(
    state: web::Data<AppState>,
    session: Session,
    body: web::Json<PurchaseRequest>,
) -> Result<web::Json<Entitlement>, ApiError> {
    if body.product_id != ProductId::Yearly {
        return Err(ApiError::PaymentRequired);
    }
    let now = state.clock.now();
    let membership = start_trial(&state.pool, session.user_id, now).await?;
    Ok(web::Json(Entitlement::new(Some(&membership), now)))
}
