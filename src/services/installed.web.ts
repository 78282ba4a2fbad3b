/** The service worker takes a page over only once it has the whole site. Plain HTTP has no service workers. */
export const isInstalled = (): boolean => Boolean(navigator.serviceWorker?.controller);
