import { LRUCache } from "lru-cache";
import { waitUnlessAborted } from "./cancellation";

const MAX_ENTRY_COUNT = 2000;

interface PendingCall<Value> {
  promise: Promise<Value>;
  controller: AbortController;
  callerCount: number;
}

type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;
type CallCache<Value> = (
  key: string,
  loadValue: LoadValue<Value>,
  signal: AbortSignal,
) => Promise<Value>;

/**
 * Shares one call among concurrent callers with the same key, and keeps its result for `ttlMs`
 * (0 keeps none). Failures are not kept. The call is aborted only when its last caller aborts;
 * `LRUCache.fetch` would abort it with the first caller.
 */
export function createCallCache<Value extends object>(ttlMs: number): CallCache<Value> {
  const results = new LRUCache<string, Value>({ max: MAX_ENTRY_COUNT });
  const pendingCalls = new Map<string, PendingCall<Value>>();

  function startCall(key: string, loadValue: LoadValue<Value>): PendingCall<Value> {
    const controller = new AbortController();
    const promise = loadValue(controller.signal).then((value) => {
      if (ttlMs > 0) results.set(key, value, { ttl: Math.ceil(ttlMs) });
      return value;
    });
    const call = { promise, controller, callerCount: 0 };
    pendingCalls.set(key, call);
    return call;
  }

  return async (key, loadValue, signal) => {
    const cachedValue = results.get(key);
    if (cachedValue) return cachedValue;
    signal.throwIfAborted();
    const call = pendingCalls.get(key) ?? startCall(key, loadValue);
    call.callerCount += 1;
    try {
      return await waitUnlessAborted(call.promise, signal);
    } finally {
      call.callerCount -= 1;
      if (call.callerCount === 0) {
        pendingCalls.delete(key);
        call.controller.abort();
      }
    }
  };
}
