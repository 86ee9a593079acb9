/** A browser has no widget, but the snapshot can be read here. */
export async function writeWidget(snapshot: object): Promise<void> {
  localStorage.setItem('widget', JSON.stringify(snapshot));
}
