// The weather route. It answers from a cache, so it has no rate limit.

import { Router } from "express";

import { createWeatherController } from "../controllers/weatherController.js";

export function createWeatherRouter(dependencies) {
  const controller = createWeatherController(dependencies);
  return Router().get("/weather", controller.sendWeather);
}
