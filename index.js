import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import Root from "./Root";
import { createDeviceServices } from "./services/deviceServices";

const services = createDeviceServices({ apiBaseUrl: Constants.expoConfig.extra.apiBaseUrl });

function StampletApp() {
  return <Root services={services} />;
}

registerRootComponent(StampletApp);
