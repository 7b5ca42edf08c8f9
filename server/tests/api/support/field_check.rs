use super::{Client, Value, build_record_for_user, replace_field};

/// Checks that the field at `pointer` takes each `valid` value unchanged and no `invalid` one.
pub async fn check_field(
    client: &Client,
    record_type: &str,
    pointer: &str,
    valid: Value,
    invalid: Value,
) {
    let user = client.get_user().await;
    let build_variant = |value: &Value| {
        replace_field(
            &build_record_for_user(record_type, &user),
            pointer,
            value.clone(),
        )
    };
    for value in invalid.as_array().unwrap() {
        let result = client
            .push_records(&[build_variant(value)])
            .await
            .expect_json(200);
        let code = &result["rejected"][0]["code"];
        assert_eq!(
            code,
            "invalid_record",
            "{record_type}{pointer}: {:.100}",
            value.to_string()
        );
    }
    for value in valid.as_array().unwrap() {
        let record = build_variant(value);
        client.store_record(&record).await;
        assert_eq!(client.pull_records().await.last(), Some(&record));
    }
}
