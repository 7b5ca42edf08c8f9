import { ExpoRoot } from "expo-router";
import { ServicesProvider } from "./contexts/ServicesContext";

const routeContext = require.context("./app");

export default function Root({ services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
