import * as adminApp from "firebase-admin/app";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { deleteApp, getApps } from "firebase/app";
import { httpsCallable } from "firebase/functions";
import { createEmulatorClient } from "../../../../dev/__tests__/support/emulatorClient";

const serverApp = adminApp.initializeApp({ projectId: process.env.GCLOUD_PROJECT });

let issuer;
let redeemer;
let code;
let uid;

async function getCodeDocument() {
  const query = getFirestore(serverApp).collection("linkCodes").where("uid", "==", uid);
  return (await query.get()).docs[0];
}

function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ name: "LinkRefusalError", reason });
}

beforeEach(async () => {
  issuer = createEmulatorClient().backend;
  redeemer = createEmulatorClient().backend;
  code = await issuer.createLinkCode();
  ({ uid } = await issuer.signIn());
});

afterEach(() => Promise.all(getApps().map(deleteApp)));
afterAll(() => adminApp.deleteApp(serverApp));

describe("createLinkCode", () => {
  it("requires a session", async () => {
    const callable = httpsCallable(createEmulatorClient().functions, "createLinkCode");
    await expect(callable()).rejects.toMatchObject({ code: "functions/unauthenticated" });
  });

  it("does not store the code", async () => {
    const document = await getCodeDocument();
    expect(JSON.stringify([document.id, document.data()])).not.toContain(code);
  });

  it("sets the expiry 10 minutes ahead", async () => {
    const document = await getCodeDocument();
    const lifetimeMs = document.get("expiresAt").toMillis() - document.createTime.toMillis();
    expect(Math.round(lifetimeMs / 60_000)).toBe(10);
  });

  it("invalidates the account's previous code", async () => {
    await issuer.createLinkCode();
    await expectRefusal(redeemer.redeemLinkCode(code), "unknownCode");
  });
});

describe("redeemLinkCode", () => {
  it("moves a signed-in device to the issuer's account", async () => {
    await redeemer.signIn();
    await redeemer.redeemLinkCode(code);
    expect(await redeemer.signIn()).toEqual({ uid, isLinked: true });
  });

  it("links a device that has no session", async () => {
    await redeemer.redeemLinkCode(code);
    expect((await redeemer.signIn()).uid).toBe(uid);
  });

  it("marks the issuer's session as linked", async () => {
    expect((await issuer.signIn()).isLinked).toBe(false);
    await redeemer.redeemLinkCode(code);
    expect((await issuer.signIn()).isLinked).toBe(true);
  });

  it("ignores case, spaces and hyphens", async () => {
    await redeemer.redeemLinkCode(` ${code.slice(0, 5)} - ${code.slice(5)}`.toLowerCase());
    expect((await redeemer.signIn()).uid).toBe(uid);
  });

  it("succeeds for exactly one of 10 simultaneous redemptions", async () => {
    const backends = Array.from({ length: 10 }, () => createEmulatorClient().backend);
    const outcomes = await Promise.all(
      backends.map((backend) =>
        backend.redeemLinkCode(code).then(
          () => "linked",
          (error) => error.reason ?? error.code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(["linked", ...Array(9).fill("usedCode")]);
  });

  it("refuses a malformed code", () =>
    expectRefusal(redeemer.redeemLinkCode("../users"), "malformedCode"));

  it("refuses an unknown code", () =>
    expectRefusal(redeemer.redeemLinkCode("0000000000"), "unknownCode"));

  it("refuses an expired code that is still stored", async () => {
    await (await getCodeDocument()).ref.update({ expiresAt: Timestamp.now() });
    await expectRefusal(redeemer.redeemLinkCode(code), "expiredCode");
  });

  it("refuses the caller's own code without consuming it", async () => {
    await expectRefusal(issuer.redeemLinkCode(code), "sameAccount");
    await expect(redeemer.redeemLinkCode(code)).resolves.toBeUndefined();
  });
});

describe("checkLinkCode", () => {
  it("tells the issuer when the code is redeemed", async () => {
    expect(await issuer.isLinkCodeRedeemed(code)).toBe(false);
    await redeemer.redeemLinkCode(code);
    expect(await issuer.isLinkCodeRedeemed(code)).toBe(true);
  });

  it("reveals nothing to another account", async () => {
    const other = createEmulatorClient().backend;
    await other.signIn();
    await redeemer.redeemLinkCode(code);
    expect(await other.isLinkCodeRedeemed(code)).toBe(false);
  });
});

describe("revokeLinkCode", () => {
  it("invalidates the issuer's code", async () => {
    await issuer.revokeLinkCode(code);
    await expectRefusal(redeemer.redeemLinkCode(code), "unknownCode");
  });

  it("has no effect for another account", async () => {
    await redeemer.signIn();
    await redeemer.revokeLinkCode(code);
    await expect(redeemer.redeemLinkCode(code)).resolves.toBeUndefined();
  });
});
