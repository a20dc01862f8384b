import { assertNotAborted, subscribeToAbort } from "./abort";

export type AbortableCall<Result> = (signal: AbortSignal) => Promise<Result>;

export interface PauseGate {
  /** Aborts the calls in flight and holds back new ones. */
  pause: () => void;
  resume: () => void;
  /** Runs `call` when not paused, and again after each pause that interrupts it. */
  runCall: <Result>(call: AbortableCall<Result>, signal: AbortSignal) => Promise<Result>;
}

export function createPauseGate(): PauseGate {
  const activeControllers = new Set<AbortController>();
  let resumption: Promise<void> | null = null;
  let resolveResumption: (() => void) | null = null;

  return {
    pause() {
      resumption ??= new Promise((resolve) => {
        resolveResumption = resolve;
      });
      activeControllers.forEach((controller) => controller.abort());
    },

    resume() {
      resumption = null;
      resolveResumption?.();
    },

    async runCall(call, signal) {
      for (;;) {
        while (resumption) await resumption;
        assertNotAborted(signal);
        const controller = new AbortController();
        const unsubscribe = subscribeToAbort(signal, () => controller.abort());
        activeControllers.add(controller);
        try {
          return await call(controller.signal);
        } catch (error) {
          if (!controller.signal.aborted) throw error;
        } finally {
          activeControllers.delete(controller);
          unsubscribe();
        }
      }
    },
  };
}
