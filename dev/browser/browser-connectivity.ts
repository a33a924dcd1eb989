/** NetInfo listens only to `navigator.connection` where that exists, and Chromium does not always fire its event. */
export function forwardConnectivityEvents(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}
