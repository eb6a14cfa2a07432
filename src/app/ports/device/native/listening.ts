import type { PluginListenerHandle } from '@capacitor/core';

/** The means to remove a listener, even one that is still being added. */
export function stopperOf(adding: Promise<PluginListenerHandle>): () => void {
  return () => void adding.then((handle) => handle.remove());
}
