import type { LinkRefusalReason, PlaceRecord } from "@evenway/core";

export interface SyncSession {
  uid: string;
  /** True once a link code of this account has been redeemed. */
  isLinked: boolean;
}

export interface RecordObserver {
  /** Receives every place and tombstone that the server holds, never an uncommitted write. */
  onRecords: (records: PlaceRecord[]) => void;
  /** The server is unreachable. `onRecords` is called again when the connection recovers. */
  onInterrupt: () => void;
  /** The subscription has ended. */
  onError: () => void;
}

/** The server refused a link request. Any other error means that the request failed. */
export class LinkRefusalError extends Error {
  constructor(readonly reason: LinkRefusalReason) {
    super(`Link request refused: ${reason}`);
    this.name = "LinkRefusalError";
  }
}

/** The server side of saved places: an anonymous account, its records and its link codes. */
export interface SyncBackend {
  /** Resumes the stored session, or creates an anonymous account if there is none. */
  signIn: () => Promise<SyncSession>;
  /** Discards the stored session. Needs no connection. */
  signOut: () => Promise<void>;
  /** Returns an unsubscribe function. */
  subscribeToRecords: (uid: string, observer: RecordObserver) => () => void;
  /** Rejects unless `record` is later than every stored record of its id. */
  writeRecord: (uid: string, record: PlaceRecord) => Promise<void>;
  /** Resolves with a normalized code, which replaces the account's earlier codes. */
  createLinkCode: () => Promise<string>;
  isLinkCodeRedeemed: (code: string) => Promise<boolean>;
  revokeLinkCode: (code: string) => Promise<void>;
  /** Replaces the session, if any, with one for the account that created `code`. */
  redeemLinkCode: (code: string) => Promise<void>;
}
