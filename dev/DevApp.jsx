import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import Root from "../Root";
import { emulateFontScale } from "./browser/fontScale";
import { createDevEnvironment } from "./devEnvironment";
import DevMenu from "./menu/DevMenu";

// End-to-end tests define this global before the bundle runs; see e2e/fixtures/app.js.
const { hasDevMenu = true, hasFontScale, ...environmentOptions } = globalThis.launchOptions ?? {};
if (hasFontScale) {
  globalThis.setFontScale = emulateFontScale();
}

export default function DevApp() {
  const [environment, setEnvironment] = useState(null);

  useEffect(() => {
    createDevEnvironment(environmentOptions).then(setEnvironment);
  }, []);

  return (
    environment && (
      <SafeAreaProvider>
        <Root services={environment.services} />
        {hasDevMenu && <DevMenu environment={environment} />}
      </SafeAreaProvider>
    )
  );
}
