// uuid reads the global crypto, which Hermes lacks. This import installs it and must come first.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { Suspense, use } from "react";
import { Platform } from "react-native";

import { App } from "@/App";

import { createBrowserServices } from "./browser/browserServices";
import { createPhoneDevServices } from "./phoneDevServices";

const servicesPromise =
  Platform.OS === "web" ? createBrowserServices() : Promise.resolve(createPhoneDevServices());

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
