import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import type { ProviderSettings } from "./fetchProviderResponse";
import { DEFAULT_PROXY_LIMITS, type ProxyLimits } from "./limits";

export const tflKey = defineSecret("TFL_APP_KEY");
export const tomtomKey = defineSecret("TOMTOM_API_KEY");

const tflBaseUrl = defineString("TFL_BASE_URL", { default: "https://api.tfl.gov.uk" });
const tomtomBaseUrl = defineString("TOMTOM_BASE_URL", { default: "https://api.tomtom.com" });

/** The parameter that sets the `count` of each rate limit. */
const COUNT_PARAM_NAMES = [
  ["tflCalls", "TFL_CALLS_PER_MINUTE"],
  ["tomtomCallsPerApi", "TOMTOM_CALLS_PER_SECOND"],
  ["tomtomDailyRoutes", "TOMTOM_ROUTES_PER_DAY"],
  ["tomtomDailySearches", "TOMTOM_SEARCHES_PER_DAY"],
  ["clientRoutes", "CLIENT_ROUTES_PER_MINUTE"],
  ["clientPlaceSearches", "CLIENT_PLACE_SEARCHES_PER_MINUTE"],
  ["clientArrivals", "CLIENT_ARRIVALS_PER_MINUTE"],
] as const;

const countParams = COUNT_PARAM_NAMES.map(([limitName, paramName]) => ({
  limitName,
  param: defineInt(paramName, { default: DEFAULT_PROXY_LIMITS[limitName].count }),
}));

// Parameters have values only at run time, so these functions must not be called on import.

export function readTflSettings(): ProviderSettings {
  return { baseUrl: tflBaseUrl.value(), key: tflKey.value() };
}

export function readTomtomSettings(): ProviderSettings {
  return { baseUrl: tomtomBaseUrl.value(), key: tomtomKey.value() };
}

export function readLimits(): ProxyLimits {
  const limits = { ...DEFAULT_PROXY_LIMITS };
  for (const { limitName, param } of countParams) {
    const count = param.value();
    if (count < 1) throw new Error(`${param.name} must be a positive integer, but is ${count}`);
    limits[limitName] = { ...limits[limitName], count };
  }
  return limits;
}
