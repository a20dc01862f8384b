import { ProxyError } from "@evenway/core";

/** Settles as `promise` does, or rejects with the reason of `signal` as soon as it aborts. */
export function waitUnlessAborted<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectWithReason = () => reject(signal.reason as Error);
    if (signal.aborted) rejectWithReason();
    signal.addEventListener("abort", rejectWithReason);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", rejectWithReason));
  });
}

/** Aborts `task` and rejects with `timeout` after `timeoutMs`, or when `parentSignal` aborts. */
export async function runWithTimeout<Value>(
  task: (signal: AbortSignal) => Promise<Value>,
  timeoutMs: number,
  parentSignal?: AbortSignal,
): Promise<Value> {
  const controller = new AbortController();
  const timeoutId = setTimeout(
    () => controller.abort(new ProxyError("timeout", `No result within ${timeoutMs} ms`)),
    timeoutMs,
  );
  const signal = AbortSignal.any([controller.signal, ...(parentSignal ? [parentSignal] : [])]);
  try {
    return await waitUnlessAborted(task(signal), signal);
  } finally {
    clearTimeout(timeoutId);
  }
}
