/**
 * Returns JavaScript that adds `offsetMs` to the time that `Date` reports. Unlike a fake clock, it
 * leaves timers alone and does not drift, so separate processes agree on the time.
 */
export function createClockScript(offsetMs: number): string {
  return [
    `"use strict";`,
    `{`,
    `const readSystemTime = Date.now;`,
    `Date.now = () => readSystemTime() + ${offsetMs};`,
    `globalThis.Date = new Proxy(Date, {`,
    `construct: (target, args, newTarget) =>`,
    `Reflect.construct(target, args.length > 0 ? args : [target.now()], newTarget),`,
    `});`,
    `}`,
  ].join(" ");
}
