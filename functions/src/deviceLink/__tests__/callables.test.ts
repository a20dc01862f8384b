import { redeemLinkCode } from "../callables";

/** Sends a malformed code, which is refused before any Firebase service is called. */
function getRefusalReason(forwardedFor) {
  const rawRequest = { headers: { "x-forwarded-for": forwardedFor } };
  const request = { data: { code: "short" }, rawRequest };
  return redeemLinkCode.run(request).catch((error) => error.details.reason);
}

async function exhaustLimit(address) {
  for (let callIndex = 0; callIndex < 60; callIndex += 1) {
    expect(await getRefusalReason(address)).toBe("malformedCode");
  }
}

it("refuses the 61st redemption in a minute from one address", async () => {
  await exhaustLimit("192.0.2.1");
  expect(await getRefusalReason("192.0.2.1")).toBe("rateLimited");
});

it("counts each address separately", async () => {
  await exhaustLimit("192.0.2.2");
  expect(await getRefusalReason("192.0.2.3")).toBe("malformedCode");
});

it("ignores X-Forwarded-For entries that the client supplies", async () => {
  await exhaustLimit("192.0.2.4");
  expect(await getRefusalReason("192.0.2.5, 192.0.2.4")).toBe("rateLimited");
});
