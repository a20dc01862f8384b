import { parseLink, type SearchLink } from "@evenway/core";
import { createStore } from "zustand";
import type { LinkProvider } from "../dependencies";

interface LinkState {
  /** The newest link that the navigator has not opened yet. */
  pendingLink: SearchLink | null;
  /** Ignores a URL that is not an Evenway link. */
  receiveUrl: (url: string) => void;
  clearPendingLink: () => void;
}

/** The store outlives the navigator, so a remount neither repeats nor loses a link. */
export function createLinkStore() {
  return createStore<LinkState>((set) => ({
    pendingLink: null,
    receiveUrl: (url) => {
      const pendingLink = parseLink(url);
      if (pendingLink) set({ pendingLink });
    },
    clearPendingLink: () => set({ pendingLink: null }),
  }));
}
type LinkStore = ReturnType<typeof createLinkStore>;

/** Passes the launch URL and each later URL to `store`. Returns an unsubscribe function. */
export function observeLinks(store: LinkStore, links: LinkProvider): () => void {
  const { receiveUrl } = store.getState();
  let isInitialUrlStale = false;
  void links.getInitialUrl().then((url) => {
    if (url && !isInitialUrlStale) receiveUrl(url);
  });
  return links.subscribe((url) => {
    isInitialUrlStale = true;
    receiveUrl(url);
  });
}
