/** A page that comes out of the browser's back-forward cache has missed the `storage` events meanwhile. */
const EVENTS = ['storage', 'pageshow'] as const;

export function onChangeInOtherTab(listener: () => void): () => void {
  const listening = new AbortController();
  for (const event of EVENTS) addEventListener(event, () => listener(), { signal: listening.signal });
  return () => listening.abort();
}
