/** Calls `listener` when `signal` aborts, or now if it has. Returns the unsubscribe function. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) listener();
  else signal.addEventListener("abort", listener);
  return () => signal.removeEventListener("abort", listener);
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error("The run was aborted");
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>((resolve) => {
    const timeoutId = setTimeout(resolve, delayMs);
    unsubscribe = subscribeToAbort(signal, () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
  unsubscribe?.();
}
