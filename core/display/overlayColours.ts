/** Dark enough to stand out on a pale map, and to carry a white mark. */
export const OVERLAY_COLOURS = [
  { name: "Red", value: "#D32F2F" },
  { name: "Purple", value: "#7B1FA2" },
  { name: "Blue", value: "#1565C0" },
  { name: "Orange", value: "#D9480F" },
  { name: "Teal", value: "#00796B" },
  { name: "Pink", value: "#D81B78" },
  { name: "Green", value: "#3B7D12" },
  { name: "Charcoal", value: "#37474F" },
] as const;

/** The first of the least used. */
export const nextOverlayColour = (inUse: readonly string[]): string => {
  const uses = ({ value }: { value: string }) => inUse.filter((used) => used === value).length;
  return OVERLAY_COLOURS.reduce((best, colour) => (uses(colour) < uses(best) ? colour : best))
    .value;
};
