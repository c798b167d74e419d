export const kmlDocument = (...content: string[]): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${content.join("\n")}\n</Document></kml>\n`;

export const placemark = (name: string, content: string): string =>
  `<Placemark><name>${name}</name>${content}</Placemark>`;

const geometry = (tag: string) => (coordinates: string) =>
  `<${tag}><coordinates>${coordinates}</coordinates></${tag}>`;

export const point = geometry("Point");
export const lineString = geometry("LineString");
export const linearRing = geometry("LinearRing");

export const polygon = (outer: string, ...holes: string[]): string =>
  `<Polygon><outerBoundaryIs>${linearRing(outer)}</outerBoundaryIs>${holes
    .map((hole) => `<innerBoundaryIs>${linearRing(hole)}</innerBoundaryIs>`)
    .join("")}</Polygon>`;
