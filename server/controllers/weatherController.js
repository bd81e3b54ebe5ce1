// Handles requests for the city's weather.

import { createWeatherService } from "../services/weatherService.js";

export function createWeatherController(dependencies) {
  const weatherService = createWeatherService(dependencies);

  return {
    async sendWeather(_request, response) {
      response.json(await weatherService.getSnapshot());
    },
  };
}
