import type { Page } from "playwright-core";
import type { AppOptions } from "../../support/openApp";

/** A sequence of screen states that one launch of the app passes through. */
export interface Flow {
  name: string;
  options?: AppOptions;
  /** By state name, in order. Each function starts from the previous state and waits for its own. */
  states: Record<string, (page: Page) => Promise<unknown>>;
}
