// Unless it is asked not to, a browser that runs short of space may clear a site's storage.
export function keepStorage(): void {
  navigator.storage.persist().catch(console.warn);
}
