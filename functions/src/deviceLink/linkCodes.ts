import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH, LINK_CODE_TTL_MS } from "@evenway/core";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp, type CollectionReference } from "firebase-admin/firestore";
import { createHash, randomInt } from "node:crypto";
import { createRefusal } from "./createRefusal";

interface LinkCodeDocument {
  version: 1;
  uid: string;
  /** Also the field of the collection's TTL policy, which deletes abandoned codes. */
  expiresAt: Timestamp;
  isRedeemed: boolean;
}

function getCollection() {
  return getFirestore().collection("linkCodes") as CollectionReference<LinkCodeDocument>;
}

/** A code is a bearer secret, so only its hash is stored. */
function getCodeReference(code: string) {
  return getCollection().doc(createHash("sha256").update(code).digest("hex"));
}

function generateCode(): string {
  return Array.from({ length: LINK_CODE_LENGTH }, () =>
    LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length)),
  ).join("");
}

/** Creates a code for account `uid` and deletes the account's earlier codes. */
export async function issueCode(uid: string): Promise<string> {
  const code = generateCode();
  await getFirestore().runTransaction(async (transaction) => {
    const earlierCodes = await transaction.get(getCollection().where("uid", "==", uid));
    earlierCodes.forEach(({ ref }) => transaction.delete(ref));
    transaction.create(getCodeReference(code), {
      version: 1,
      uid,
      expiresAt: Timestamp.fromMillis(Date.now() + LINK_CODE_TTL_MS),
      isRedeemed: false,
    });
  });
  return code;
}

/** Returns false for a code of another account, so that the call cannot test guesses. */
export async function isCodeRedeemed(code: string, uid: string): Promise<boolean> {
  const document = (await getCodeReference(code).get()).data();
  return document?.uid === uid && document.isRedeemed;
}

/** Deletes `code` if it belongs to account `uid` and has not been redeemed. */
export async function revokeCode(code: string, uid: string): Promise<void> {
  const reference = getCodeReference(code);
  await getFirestore().runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (document?.uid === uid && !document.isRedeemed) transaction.delete(reference);
  });
}

/** Marks `code` as redeemed and returns a custom token for its account. */
export function redeemCode(code: string, callerUid: string | undefined): Promise<string> {
  const reference = getCodeReference(code);
  return getFirestore().runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (!document) throw createRefusal("unknownCode");
    if (document.isRedeemed) throw createRefusal("usedCode");
    // The TTL policy deletes a document up to a day late, so it cannot enforce the expiry.
    if (document.expiresAt.toMillis() <= Date.now()) throw createRefusal("expiredCode");
    if (document.uid === callerUid) throw createRefusal("sameAccount");

    // Both calls are safe to repeat. If one fails, the transaction aborts and the code stays valid.
    const token = await getAuth().createCustomToken(document.uid);
    await getAuth().setCustomUserClaims(document.uid, { isLinked: true });
    transaction.update(reference, { isRedeemed: true });
    return token;
  });
}
