// The last weather snapshot, kept on the device, and the state of the request that replaces it.

import { create } from "zustand";

import { fetchWeather } from "../services/weatherApi.js";
import { createPersistedStore } from "./persistedStore.js";

export const useWeatherStore = createPersistedStore({
  name: "weather",
  initialState: { snapshot: null, clockSkewMs: 0 },
  isValid: ({ snapshot }) =>
    Number.isFinite(snapshot.current.tempC) &&
    snapshot.daily.every((day) => day.date),
  isCache: true,
});

export const useWeatherRequestStore = create(() => ({
  isPending: false,
  error: null,
}));

/** A failure keeps the stored snapshot. */
export async function refreshWeather() {
  if (useWeatherRequestStore.getState().isPending) {
    return;
  }
  useWeatherRequestStore.setState({ isPending: true });
  try {
    await useWeatherStore.save(await fetchWeather());
    useWeatherRequestStore.setState({ isPending: false, error: null });
  } catch (error) {
    useWeatherRequestStore.setState({ isPending: false, error });
  }
}
