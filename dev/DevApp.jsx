import { useEffect, useState } from "react";
import Root from "../Root";
import { createDevEnvironment } from "./devEnvironment";

// End-to-end tests define this global before the bundle runs; see e2e/fixtures/app.js.
const launchOptions = globalThis.launchOptions ?? {};
const environmentPromise = createDevEnvironment(launchOptions);

export default function DevApp() {
  const [environment, setEnvironment] = useState(null);

  useEffect(() => {
    environmentPromise.then(setEnvironment);
  }, []);

  return environment && <Root services={environment.services} />;
}
