import * as fc from "fast-check";
import { createCallQueue } from "../createCallQueue";
import { DEFAULT_PROXY_LIMITS } from "../limits";

const { tflCalls, tomtomCallsPerApi, maxQueueWaitMs } = DEFAULT_PROXY_LIMITS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Submits each batch after its delay, and returns the calls that were not refused. */
async function submitBatches(limit, batches) {
  const waitForQuota = createCallQueue(limit, maxQueueWaitMs);
  const startedCalls = [];
  for (const [delayMs, callCount] of batches) {
    await jest.advanceTimersByTimeAsync(delayMs);
    const submitMs = Date.now();
    for (let index = 0; index < callCount; index += 1) {
      waitForQuota().then(
        () => startedCalls.push({ startMs: Date.now(), waitMs: Date.now() - submitMs }),
        (error) => expect(error.code).toBe("busy"),
      );
    }
  }
  await jest.runAllTimersAsync();
  return startedCalls;
}

test("the six parallel calls of one search do not wait for TfL", async () => {
  const calls = await submitBatches(tflCalls, Array(25).fill([1000, 6]));
  expect(calls.map(({ waitMs }) => waitMs)).toEqual(Array(150).fill(0));
});

test("TomTom calls are evenly spaced", async () => {
  const calls = await submitBatches(tomtomCallsPerApi, [[0, 4]]);
  expect(calls.map(({ waitMs }) => waitMs)).toEqual([0, 250, 500, 750]);
});

test("a saturated queue uses its whole quota", async () => {
  const calls = await submitBatches(tflCalls, Array(70).fill([1000, 40]));
  const endMs = calls[0].startMs + tflCalls.windowMs;
  expect(calls.filter(({ startMs }) => startMs < endMs)).toHaveLength(tflCalls.count);
});

test("no window exceeds the quota, and no accepted call waits too long", async () => {
  const limits = fc.record({
    count: fc.integer({ min: 1, max: 100 }),
    windowMs: fc.constantFrom(1000, 15_000),
  });
  const batches = fc.array(fc.tuple(fc.nat(3000), fc.nat(40)), { minLength: 5, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(limits, batches, async (limit, callBatches) => {
      const calls = await submitBatches(limit, callBatches);
      const excessCalls = calls
        .slice(limit.count)
        .filter(({ startMs }, index) => startMs - calls[index].startMs < limit.windowMs);
      expect(excessCalls).toEqual([]);
      expect(calls.filter(({ waitMs }) => waitMs > maxQueueWaitMs)).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("an aborted call gives its turn to the next", async () => {
  const waitForQuota = createCallQueue(tomtomCallsPerApi, maxQueueWaitMs);
  const controller = new AbortController();
  const startMs = Date.now();
  const calls = Promise.allSettled(
    [undefined, controller.signal, undefined].map((signal) =>
      waitForQuota(signal).then(() => Date.now() - startMs),
    ),
  );
  controller.abort();
  await jest.runAllTimersAsync();
  expect((await calls).map(({ value }) => value)).toEqual([0, undefined, 250]);
});
