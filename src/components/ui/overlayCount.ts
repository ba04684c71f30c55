import { useEffect, useSyncExternalStore } from 'react';

let openOverlayCount = 0;
const listeners = new Set<() => void>();

function adjustOverlayCount(delta: number) {
  openOverlayCount += delta;
  listeners.forEach(listener => listener());
}

function subscribeToOverlayCount(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useOverlayRegistration(isOpen: boolean) {
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    adjustOverlayCount(1);
    return () => adjustOverlayCount(-1);
  }, [isOpen]);
}

/** True while any sheet or dialog is open. */
export function useIsOverlayOpen(): boolean {
  return useSyncExternalStore(
    subscribeToOverlayCount,
    () => openOverlayCount > 0,
  );
}
