// The dev entry point: starts the app with stand-ins for what a developer's machine lacks.

import { registerRootComponent } from "expo";

import App from "../App.js";
import { releaseServices } from "../services/releaseServices.js";
import { standInServices } from "./standIns/standInServices";

const services = { ...releaseServices, ...standInServices };

registerRootComponent(() => <App services={services} />);
