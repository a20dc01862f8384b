import type { LinkProvider } from "../../src/dependencies";

const EXPO_GO_PREFIX = /^exps?:\/\/[^/]+\/--\//;

function convertUrl(url: string): string {
  return url.replace(EXPO_GO_PREFIX, "evenway://");
}

/** Expo Go does not register the app's scheme, and delivers a link as `exp://HOST/--/find?...`. */
export function adaptExpoGoLinks(links: LinkProvider): LinkProvider {
  return {
    ...links,
    getInitialUrl: () => links.getInitialUrl().then((url) => url && convertUrl(url)),
    subscribe: (listener) => links.subscribe((url) => listener(convertUrl(url))),
  };
}
