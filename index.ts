// uuid reads the global crypto, which Hermes lacks. This import installs it and must come first.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { unavailableBilling } from "@/services/billing";
import { phoneServices } from "@/services/phone/phoneServices";

const services = { ...phoneServices, billing: unavailableBilling };

registerRootComponent(() => createElement(App, { services }));
