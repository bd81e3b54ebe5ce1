// The build's settings: `apiUrl`, `mapboxToken` and the optional `webUrl`.

import Constants from "expo-constants";

export const appSettings = Constants.expoConfig.extra;
