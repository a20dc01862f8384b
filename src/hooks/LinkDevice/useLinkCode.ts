import { LINK_CODE_TTL_MS, SECOND_MS } from "@evenway/core";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "../../contexts/ServicesContext";
import { useNow } from "../Global/useNow";

const POLL_INTERVAL_MS = 3 * SECOND_MS;

type CodeRequest =
  | { status: "creating" }
  | { status: "failed"; error: unknown }
  | { status: "created"; code: string; expiresAtMs: number };

type LinkCodeState =
  | Exclude<CodeRequest, { status: "created" }>
  | { status: "active"; code: string; remainingSeconds: number }
  | { status: "expired" | "redeemed" };

/** Creates a link code, follows it until it is redeemed or expires, and revokes it on unmount. */
export function useLinkCode(): { state: LinkCodeState; renewCode: () => void } {
  const { syncBackend, syncEngine } = useServices();
  const nowMs = useNow(SECOND_MS);
  const [renewalCount, setRenewalCount] = useState(0);
  const [request, setRequest] = useState<CodeRequest>({ status: "creating" });
  const issued = request.status === "created" ? request : null;

  useEffect(() => {
    // Measured on this device from before the request, so a wrong clock cannot overstate it.
    const expiresAtMs = Date.now() + LINK_CODE_TTL_MS;
    const codePromise = syncBackend.createLinkCode();
    codePromise.then(
      (code) => setRequest({ status: "created", code, expiresAtMs }),
      (error: unknown) => setRequest({ status: "failed", error }),
    );
    // If the revocation fails, the code still expires.
    return () => void codePromise.then(syncBackend.revokeLinkCode).catch(() => undefined);
  }, [syncBackend, renewalCount]);

  const { data: isRedeemed } = useQuery({
    queryKey: ["isLinkCodeRedeemed", issued?.code],
    queryFn: issued ? () => syncBackend.isLinkCodeRedeemed(issued.code) : skipToken,
    refetchInterval: ({ state }) =>
      issued && !state.data && state.dataUpdatedAt < issued.expiresAtMs ? POLL_INTERVAL_MS : false,
    retry: false,
    gcTime: 0,
  });

  useEffect(() => {
    // A new session carries the account's `isLinked` claim.
    if (isRedeemed) syncEngine.reconnect();
  }, [isRedeemed, syncEngine]);

  function getState(): LinkCodeState {
    if (request.status !== "created") return request;
    if (isRedeemed) return { status: "redeemed" };
    const remainingSeconds = Math.floor((request.expiresAtMs - nowMs) / SECOND_MS);
    if (remainingSeconds <= 0) return { status: "expired" };
    return { status: "active", code: request.code, remainingSeconds };
  }

  function renewCode() {
    setRequest({ status: "creating" });
    setRenewalCount(renewalCount + 1);
  }

  return { state: getState(), renewCode };
}
