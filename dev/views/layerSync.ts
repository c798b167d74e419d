/** Keeps something drawn for each item of a list, and redraws it only when the item is a new object. */
export const createLayerSync = <Item extends { id: string }>(
  draw: (item: Item) => { remove(): unknown },
) => {
  let drawn = new Map<Item, { remove(): unknown }>();
  return (items: readonly Item[]): void => {
    const next = new Map(items.map((item) => [item, drawn.get(item) ?? draw(item)]));
    for (const [item, layer] of drawn) if (!next.has(item)) layer.remove();
    drawn = next;
  };
};
