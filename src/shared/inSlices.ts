const SLICE_MS = 8;

export const nextTurn = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0));

/** Visits every item, stopping often enough for the screen to keep drawing. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  visit: (item: Item) => void,
): Promise<void> {
  let sliceEndMs = Date.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (Date.now() < sliceEndMs) continue;
    await nextTurn();
    sliceEndMs = Date.now() + SLICE_MS;
  }
}
