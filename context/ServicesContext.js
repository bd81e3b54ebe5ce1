// Hands the entry point's services to the component tree.

import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns `{ map, routing, streetImagery, push }`. */
export function useServices() {
  return useContext(ServicesContext);
}
