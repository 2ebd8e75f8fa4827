import { timeoutManager } from '@tanstack/react-query';

const timeoutIds = new Set<ReturnType<typeof setTimeout>>();

/** Records the timeouts of TanStack Query. Call it before the library sets its first one. */
export function recordQueryTimeouts(): void {
  timeoutManager.setTimeoutProvider({
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      timeoutIds.add(timeoutId);
      return timeoutId;
    },
    // The globals are read on each call, because a test can replace them with fake timers.
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (intervalId) => clearInterval(intervalId),
  });
}

/** Garbage collection and persister timeouts outlive `queryClient.clear()`, and keep a Jest worker from exiting. */
export function clearQueryTimeouts(): void {
  timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
}
