export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
