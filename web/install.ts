const warn = (what: string) => (error: unknown) => console.warn(what, error);

/** Has the browser keep the app's files for offline use, and its data when space runs short. */
export function install() {
  navigator.serviceWorker
    ?.register('./sw.js')
    .catch(warn('Tagwren could not be stored for offline use.'));
  navigator.storage
    ?.persist?.()
    .catch(warn('Persistent storage could not be requested.'));
}
