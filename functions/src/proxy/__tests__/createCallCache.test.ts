import { SIGNAL } from "../../__tests__/support/requestFixtures";
import { createCallCache } from "../createCallCache";

/** A loader whose calls stay pending until the test resolves them. */
function createLoader() {
  const calls = [];
  const loadValue = (signal) => new Promise((resolve) => calls.push({ signal, resolve }));
  return { calls, loadValue };
}

test("one caller's abort leaves the shared call for the other", async () => {
  const loadCached = createCallCache(1000);
  const { calls, loadValue } = createLoader();
  const controller = new AbortController();
  const abortedResult = loadCached("key", loadValue, controller.signal);
  const result = loadCached("key", loadValue, SIGNAL);
  controller.abort();
  await expect(abortedResult).rejects.toMatchObject({ name: "AbortError" });
  expect(calls.map(({ signal }) => signal.aborted)).toEqual([false]);
  calls[0].resolve({ minutes: 5 });
  expect(await result).toEqual({ minutes: 5 });
});

test("the last caller's abort cancels the call", async () => {
  const { calls, loadValue } = createLoader();
  const controller = new AbortController();
  const result = createCallCache(1000)("key", loadValue, controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ name: "AbortError" });
  expect(calls[0].signal.aborted).toBe(true);
});

test("a TTL of 0 keeps no result", async () => {
  const loadCached = createCallCache(0);
  await loadCached("key", async () => ({ minutes: 5 }), SIGNAL);
  expect(await loadCached("key", async () => ({ minutes: 6 }), SIGNAL)).toEqual({ minutes: 6 });
});
