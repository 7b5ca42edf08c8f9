use std::collections::HashMap;
use std::process::{Child, Command, ExitStatus};

use tempfile::NamedTempFile;

use super::{Client, wait_until};

/// Builds a command for the server's binary, with `variables` as its whole environment.
pub fn build_command(variables: &HashMap<String, String>, arguments: &[&str]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_stamplet-server"));
    command.env_clear().envs(variables).args(arguments);
    command
}

/// Runs the command and returns its standard output if it succeeds, or else its standard error.
pub fn run_command(command: &mut Command) -> Result<String, String> {
    let output = command.output().unwrap();
    if output.status.success() {
        Ok(String::from_utf8(output.stdout).unwrap())
    } else {
        Err(String::from_utf8(output.stderr).unwrap())
    }
}

/// `stamplet-server serve` as a child process, killed when this value is dropped.
pub struct ServerProcess {
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn start(variables: &HashMap<String, String>) -> (Self, Client) {
        let log_file = NamedTempFile::new().unwrap();
        let mut command = build_command(variables, &["serve"]);
        let child = command.stderr(log_file.reopen().unwrap()).spawn().unwrap();
        let process = Self { child, log_file };
        let find_base_url = || {
            let log = process.read_log();
            Some(
                log.split_once("listening on ")?
                    .1
                    .split_once('\n')?
                    .0
                    .to_owned(),
            )
        };
        wait_until("the server listens", async || find_base_url().is_some()).await;
        let client = Client::new(find_base_url().unwrap());
        (process, client)
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(self.log_file.path()).unwrap()
    }

    pub fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        run_command(Command::new("sh").args(["-c", &script])).unwrap();
    }

    pub fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().unwrap()
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.wait_for_exit();
    }
}
