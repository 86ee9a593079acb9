export function stayRunning(_inBackground: boolean): () => void {
  // A browser may refuse, as it does on a page that is not secure. Guidance works without it.
  const lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  return () => void lock?.then(held => held?.release());
}

export function everyInterval(intervalMs: number, work: () => void): () => void {
  const id = setInterval(work, intervalMs);
  return () => clearInterval(id);
}

export async function postAlert(title: string, body: string): Promise<void> {
  if ('Notification' in window && Notification.permission === 'granted')
    void new Notification(title, { body });
}
