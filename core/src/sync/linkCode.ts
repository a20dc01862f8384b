import { z } from "zod";
import { MINUTE_MS } from "../time";

/** Crockford base32, which omits I, L, O and U. */
export const LINK_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const LINK_CODE_LENGTH = 10;
export const LINK_CODE_TTL_MS = 10 * MINUTE_MS;
export const MAX_LINK_CODE_INPUT_LENGTH = 40;

/** Removes whitespace and dashes, upper-cases, and decodes O as 0 and I or L as 1. */
export function normalizeLinkCode(input: string): string {
  return input
    .replace(/[\s\u2010-\u2015-]/g, "")
    .toUpperCase()
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** Splits a normalized code into two groups, as in "7K2M9-XQ4TB". */
export function formatLinkCode(code: string): string {
  const groupLength = LINK_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Parses typed input into a normalized code. */
export const linkCodeSchema = z
  .string()
  .max(MAX_LINK_CODE_INPUT_LENGTH)
  .overwrite(normalizeLinkCode)
  .length(LINK_CODE_LENGTH)
  .regex(new RegExp(`^[${LINK_CODE_ALPHABET}]*$`));

/** The response of `createLinkCode`, and the request of the other link callables. */
export const linkCodePayloadSchema = z.object({ code: linkCodeSchema });
export type LinkCodePayload = z.infer<typeof linkCodePayloadSchema>;

export const checkLinkCodeResponseSchema = z.object({ isRedeemed: z.boolean() });
export type CheckLinkCodeResponse = z.infer<typeof checkLinkCodeResponseSchema>;

export const redeemLinkCodeResponseSchema = z.object({ token: z.string() });
export type RedeemLinkCodeResponse = z.infer<typeof redeemLinkCodeResponseSchema>;

/** The `details` of the error with which a link callable refuses a request. */
export const linkRefusalSchema = z.object({
  reason: z.enum([
    "malformedCode",
    "unknownCode",
    "usedCode",
    "expiredCode",
    "sameAccount",
    "rateLimited",
  ]),
});
export type LinkRefusalReason = z.infer<typeof linkRefusalSchema>["reason"];
