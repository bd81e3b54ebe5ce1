// Search-as-you-type over the city's places and addresses.

import { fetchPlaces } from "../services/gazetteerApi.js";
import { useTypeahead } from "./useTypeahead.js";

export function usePlaceLookup(text) {
  return useTypeahead("places", text, fetchPlaces);
}
