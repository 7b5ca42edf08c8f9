// Usage: npm run simulate -- [--seeds N] [--first-seed N] [--server memory|real]
const { parseArgs } = require("node:util");
const { run: runJest } = require("jest");

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "100" },
    "first-seed": { type: "string", default: "1" },
    server: { type: "string", default: "memory" }
  }
});

for (const name of ["seeds", "first-seed"]) {
  if (!/^[1-9]\d*$/.test(values[name])) {
    throw new Error(`--${name} must be a positive integer, got ${values[name]}`);
  }
}
if (!["memory", "real"].includes(values.server)) {
  throw new Error(`--server must be memory or real, got ${values.server}`);
}

process.env.SIMULATION_SEED_COUNT = values.seeds;
process.env.SIMULATION_FIRST_SEED = values["first-seed"];
process.env.SIMULATION_SERVER = values.server;
runJest(["--runInBand", "--verbose=false", "--selectProjects=node", "--", "test/simulation"]);
