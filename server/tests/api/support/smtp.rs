use std::io::{self, BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};
use std::sync::{Arc, Mutex};

use mail_parser::MessageParser;

#[derive(Clone)]
pub struct Email {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

#[derive(Default)]
struct Inbox {
    emails: Vec<Email>,
    is_refusing: bool,
}

/// An SMTP server on a loopback port that keeps what it receives.
pub struct SmtpListener {
    pub url: String,
    inbox: Arc<Mutex<Inbox>>,
}

impl SmtpListener {
    pub fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let inbox = Arc::<Mutex<Inbox>>::default();
        let weak_inbox = Arc::downgrade(&inbox);
        std::thread::spawn(move || {
            while let (Ok((stream, _)), Some(inbox)) = (listener.accept(), weak_inbox.upgrade()) {
                std::thread::spawn(move || serve_connection(&stream, &inbox));
            }
        });
        Self { url, inbox }
    }

    /// While refusing, the listener answers each recipient with an error that quotes the address.
    pub fn set_refusing(&self, is_refusing: bool) {
        self.inbox.lock().unwrap().is_refusing = is_refusing;
    }

    pub fn list_emails(&self) -> Vec<Email> {
        self.inbox.lock().unwrap().emails.clone()
    }

    pub fn get_latest_code(&self, recipient: &str) -> String {
        let emails = self.list_emails();
        let email = emails
            .iter()
            .rfind(|email| email.recipient == recipient)
            .unwrap();
        email.text[..6].to_owned()
    }
}

impl Drop for SmtpListener {
    fn drop(&mut self) {
        // One last connection wakes the accept loop, which then finds no inbox and ends.
        self.inbox = Arc::default();
        let _ = TcpStream::connect(self.url.trim_start_matches("smtp://"));
    }
}

fn serve_connection(mut stream: &TcpStream, inbox: &Mutex<Inbox>) -> io::Result<()> {
    let mut lines = BufReader::new(stream).lines().map_while(Result::ok);
    let mut recipient = String::new();
    stream.write_all(b"220 ready\r\n")?;
    while let Some(line) = lines.next() {
        let mut reply = "250 ok\r\n".to_owned();
        if let Some(argument) = line.strip_prefix("RCPT TO:") {
            recipient = argument.trim_matches(['<', '>']).to_owned();
            if inbox.lock().unwrap().is_refusing {
                reply = format!("451 cannot deliver to {recipient}\r\n");
            }
        } else if line == "DATA" {
            stream.write_all(b"354 continue\r\n")?;
            let content: Vec<String> = lines.by_ref().take_while(|line| line != ".").collect();
            let email = parse_email(&recipient, &content.join("\r\n"));
            inbox.lock().unwrap().emails.push(email);
        }
        stream.write_all(reply.as_bytes())?;
    }
    Ok(())
}

fn parse_email(recipient: &str, content: &str) -> Email {
    let message = MessageParser::default().parse(content).unwrap();
    Email {
        recipient: recipient.to_owned(),
        subject: message.subject().unwrap().to_owned(),
        text: message.body_text(0).unwrap().into_owned(),
        html: message.body_html(0).unwrap().into_owned(),
    }
}
