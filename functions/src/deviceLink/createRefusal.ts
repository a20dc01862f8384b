import type { LinkRefusalReason } from "@evenway/core";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

const REFUSALS: Record<LinkRefusalReason, [status: FunctionsErrorCode, message: string]> = {
  malformedCode: ["invalid-argument", "code must be 10 Crockford base32 characters"],
  unknownCode: ["not-found", "code does not exist"],
  usedCode: ["failed-precondition", "code has already been redeemed"],
  expiredCode: ["failed-precondition", "code has expired"],
  sameAccount: ["failed-precondition", "code belongs to the caller's account"],
  rateLimited: ["resource-exhausted", "Request limit exceeded for this client address"],
};

/** Creates the callable error whose `details` tell the app why a request was refused. */
export function createRefusal(reason: LinkRefusalReason): HttpsError {
  const [status, message] = REFUSALS[reason];
  return new HttpsError(status, message, { reason });
}
