use chrono::{DateTime, Months, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const TRIAL_DAYS: i64 = 7;

#[derive(
    Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, clap::ValueEnum, sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "product_id", rename_all = "lowercase")]
pub enum ProductId {
    Yearly,
    Weekly,
}

impl ProductId {
    pub fn add_periods(self, start: DateTime<Utc>, period_count: u32) -> DateTime<Utc> {
        match self {
            Self::Yearly => start + Months::new(12 * period_count),
            Self::Weekly => start + TimeDelta::weeks(period_count.into()),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum BillingPeriod {
    Year,
    Week,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    id: ProductId,
    period: BillingPeriod,
    price_cents: u32,
    currency: &'static str,
    /// 0 for a product without a trial, and after the account has used its trial.
    trial_days: i64,
}

pub fn build_products(has_used_trial: bool) -> Vec<Product> {
    vec![
        Product {
            id: ProductId::Yearly,
            period: BillingPeriod::Year,
            price_cents: 2999,
            currency: "USD",
            trial_days: if has_used_trial { 0 } else { TRIAL_DAYS },
        },
        Product {
            id: ProductId::Weekly,
            period: BillingPeriod::Week,
            price_cents: 199,
            currency: "USD",
            trial_days: 0,
        },
    ]
}
