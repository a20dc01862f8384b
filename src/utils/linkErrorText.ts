import { LINK_CODE_LENGTH, type LinkRefusalReason } from "@evenway/core";
import { LinkRefusalError } from "../services/sync/syncBackend";

const REFUSAL_MESSAGES: Record<LinkRefusalReason, string> = {
  malformedCode: `A code has ${LINK_CODE_LENGTH} letters and numbers. Check it against your other device.`,
  unknownCode: "That code isn’t right. Check it, and keep it on screen on your other device.",
  usedCode: "That code has already been used. Get a new one on your other device.",
  expiredCode: "That code has expired. Get a new one on your other device.",
  sameAccount: "These devices are already linked.",
  rateLimited: "Too many tries. Wait a minute and try again.",
};

/** Explains to the user why a code could not be created or redeemed. */
export function describeLinkError(error: unknown, isOnline: boolean): string {
  if (error instanceof LinkRefusalError) return REFUSAL_MESSAGES[error.reason];
  return isOnline
    ? "Couldn’t reach the sync service. Try again in a moment."
    : "No connection – go online and try again.";
}
