import { DEFAULT_NOW_MS } from "../../../functions/src/__tests__/support/startProxy";

const VIRTUAL_MS_PER_TURN = 10;

/** Replaces the timers and clocks of the app, the proxy and the simulator. Sockets stay real. */
export function startVirtualClock(nowMs = DEFAULT_NOW_MS) {
  jest.useFakeTimers({
    now: nowMs,
    doNotFake: ["setImmediate", "clearImmediate", "nextTick", "queueMicrotask"],
  });
}

/**
 * Advances the virtual clock by a fixed step per turn of the event loop, until `promise` settles.
 * A loopback call takes a few turns however loaded the machine is, so load causes no timeout.
 */
export async function advanceUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) {
    await new Promise((resolve) => setImmediate(resolve));
    jest.advanceTimersByTime(VIRTUAL_MS_PER_TURN);
  }
  return promise;
}
