// Reports storage keys that another browser tab has written.

export function subscribeToExternalWrites(listener) {
  const handleStorage = ({ key }) => listener(key);
  window.addEventListener("storage", handleStorage);
  return () => window.removeEventListener("storage", handleStorage);
}
