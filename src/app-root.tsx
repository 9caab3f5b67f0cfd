import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

const routeModules = require.context("./app");

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeModules} />
    </ServicesContext>
  );
}
