/** The picture's parts in its own units. Each part takes a `scale`, in points to the unit. */
export const PICTURE = { width: 360, height: 450, mapHeight: 280, gutter: 16 } as const;
