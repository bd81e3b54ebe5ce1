// Walking and driving routes from the origin to a destination.

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "../context/ServicesContext.js";
import { getMapsUrl } from "../services/mapsLink.js";
import { openLink } from "../stores/linkActions.js";
import { useOrigin } from "./useOrigin.js";

/** Returns null while `destination` is null. */
export function useDirections(destination) {
  const { routing } = useServices();
  const origin = useOrigin();
  const [mode, setMode] = useState("walking");
  const from = { lat: origin.lat, lng: origin.lng };
  const to = destination && { lat: destination.lat, lng: destination.lng };

  async function fetchRoutesByMode() {
    const [walking, driving] = await Promise.all([
      routing.getRoute({ from, to, mode: "walking" }),
      routing.getRoute({ from, to, mode: "driving" }),
    ]);
    return { walking, driving };
  }

  const {
    data: routesByMode,
    error,
    refetch,
  } = useQuery({
    queryKey: ["routes", from, to],
    queryFn: fetchRoutesByMode,
    enabled: Boolean(to),
  });

  if (!to) {
    return null;
  }
  return {
    routesByMode,
    points: routesByMode?.[mode].points,
    mode,
    error,
    setMode,
    retry: refetch,
    openInMaps: () => openLink(getMapsUrl({ origin, destination, mode })),
  };
}
