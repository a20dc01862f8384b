import type { Address, Route, RouteRequest } from "@evenway/core";

/** Driving routes and address search. Both methods reject with a `ProxyError`. */
export interface RoadProvider {
  fetchRoute(request: RouteRequest, signal: AbortSignal): Promise<Route>;
  searchAddresses(query: string, signal: AbortSignal): Promise<Address[]>;
}
