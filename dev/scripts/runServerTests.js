// `npm run test:server`: runs `cargo test`, and passes its own arguments on.
const { spawnSync } = require("node:child_process");
const { createDatabaseIfMissing, resolveDatabaseUrl } = require("../runner/postgres");
const { SERVER_DIRECTORY } = require("../runner/serverProcess");

async function runServerTests() {
  const databaseUrl = await resolveDatabaseUrl();
  // `#[sqlx::test]` connects to this database to create one database per test.
  await createDatabaseIfMissing(databaseUrl);
  const { error, status } = spawnSync("cargo", ["test", "--locked", ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, SQLX_OFFLINE: "true" },
    stdio: "inherit"
  });
  if (error) {
    throw error;
  }
  return status ?? 1;
}

runServerTests().then(process.exit, (error) => {
  console.error(`error: ${error.message}`);
  process.exit(1);
});
