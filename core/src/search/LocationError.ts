import type { LocationErrorCode } from "../model";

/** The device could not provide its current location. */
export class LocationError extends Error {
  override readonly name = "LocationError";

  constructor(readonly code: LocationErrorCode) {
    super(`Reading the current location failed with code ${code}`);
  }
}
