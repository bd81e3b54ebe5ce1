// The release entry point: starts the app with the real services.

import { registerRootComponent } from "expo";

import App from "./App.js";
import { releaseServices } from "./services/releaseServices.js";

registerRootComponent(() => <App services={releaseServices} />);
