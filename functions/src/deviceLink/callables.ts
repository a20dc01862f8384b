import {
  FUNCTIONS_REGION,
  linkCodePayloadSchema,
  MINUTE_MS,
  type CheckLinkCodeResponse,
  type LinkCodePayload,
  type RedeemLinkCodeResponse,
} from "@evenway/core";
import { HttpsError, onCall, type CallableRequest } from "firebase-functions/https";
import { createRateLimiter } from "../proxy/createRateLimiter";
import { getClientAddress } from "../proxy/getClientAddress";
import { createRefusal } from "./createRefusal";
import { isCodeRedeemed, issueCode, redeemCode, revokeCode } from "./linkCodes";

const CLIENT_LIMIT = { count: 60, windowMs: MINUTE_MS };

/** Defines a callable with a limit per client address. One instance keeps the count exact. */
function defineCallable<Response>(
  handleRequest: (request: CallableRequest<unknown>) => Promise<Response>,
) {
  const countClientCall = createRateLimiter(CLIENT_LIMIT, "busy");
  return onCall<unknown, Promise<Response>>(
    { region: FUNCTIONS_REGION, maxInstances: 1 },
    async (request) => {
      await countClientCall(getClientAddress(request.rawRequest)).catch(() => {
        throw createRefusal("rateLimited");
      });
      return handleRequest(request);
    },
  );
}

function getCallerUid({ auth }: CallableRequest<unknown>): string {
  if (!auth) throw new HttpsError("unauthenticated", "The caller must be signed in");
  return auth.uid;
}

function parseCode({ data }: CallableRequest<unknown>): string {
  const payload = linkCodePayloadSchema.safeParse(data).data;
  if (!payload) throw createRefusal("malformedCode");
  return payload.code;
}

export const createLinkCode = defineCallable<LinkCodePayload>(async (request) => ({
  code: await issueCode(getCallerUid(request)),
}));

export const checkLinkCode = defineCallable<CheckLinkCodeResponse>(async (request) => ({
  isRedeemed: await isCodeRedeemed(parseCode(request), getCallerUid(request)),
}));

export const revokeLinkCode = defineCallable((request) =>
  revokeCode(parseCode(request), getCallerUid(request)),
);

/** Needs no session: the code is the credential, and the caller's own sign-in may have failed. */
export const redeemLinkCode = defineCallable<RedeemLinkCodeResponse>(async (request) => ({
  token: await redeemCode(parseCode(request), request.auth?.uid),
}));
