// Handles requests for the city's weather.

import { createWeatherService } from "../services/weatherService.js";

export function createWeatherController(dependencies) {
  const weatherService = createWeatherService(dependencies);

  return {
    async sendWeather(_request, response) {
      // The app reads Date to tell the snapshot's age when the device's clock is wrong.
      response.append("Access-Control-Expose-Headers", "Date");
      response.json(await weatherService.getSnapshot());
    },
  };
}
