// `npm run generate:api`: writes the OpenAPI document from the server's code, then the app's types.
// With --check, fails if either file is stale and writes nothing.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { parseArgs } = require("node:util");
const { astToString, default: generateTypes } = require("openapi-typescript");
const { buildServer } = require("../runner/serverProcess");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const TYPES_HEADER = "// Generated from server/openapi.json by `npm run generate:api`.\n\n";

async function generateApiFiles() {
  const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
  const document = execFileSync(buildServer(), ["print-openapi"], { encoding: "utf8" });
  const contentsByPath = {
    "server/openapi.json": document,
    "api/schema.d.ts": TYPES_HEADER + astToString(await generateTypes(document))
  };
  for (const [relativePath, contents] of Object.entries(contentsByPath)) {
    const file = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      fs.writeFileSync(file, contents);
    } else if (fs.readFileSync(file, "utf8") !== contents) {
      console.error(`${relativePath} is stale; run \`npm run generate:api\``);
      process.exitCode = 1;
    }
  }
}

generateApiFiles();
