// Browsers offer workers only over HTTPS or on localhost; the app works without one.
export function allowOfflineLaunch() {
  if (__DEV__) return;
  navigator.serviceWorker?.register('/offline-page.js').catch(() => {});
}
