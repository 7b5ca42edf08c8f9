//! Only the URL is parsed here. `test/faults/mail.test.js` delivers mail over TLS.

use stamplet_server::auth::Mailer;

fn parse_url(smtp_url: &str) -> anyhow::Result<Mailer> {
    Mailer::new(smtp_url, "hello@example.com".parse().unwrap())
}

#[tokio::test]
async fn password_that_could_cross_the_network_without_tls_is_refused() {
    for smtp_url in [
        "smtp://sam:hunter2@smtp.invalid",
        "smtp://sam:hunter2@smtp.invalid:587?tls=opportunistic",
    ] {
        let error = parse_url(smtp_url).err().expect(smtp_url).to_string();
        assert!(error.contains("tls=required"), "error: {error}");
    }
}

#[tokio::test]
async fn url_with_tls_or_a_loopback_host_or_no_password_is_accepted() {
    for smtp_url in [
        "smtps://sam:hunter2@smtp.invalid",
        "smtp://sam:hunter2@smtp.invalid?tls=required",
        "smtp://sam:hunter2@localhost",
        "smtp://sam:hunter2@127.0.0.1",
        "smtp://smtp.invalid",
    ] {
        parse_url(smtp_url).expect(smtp_url);
    }
}
