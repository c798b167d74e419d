import type { Element } from "@xmldom/xmldom";
import type { Feature, Overlay, Shape } from "../../records/overlay";
import { childrenOf, childText, textOf, walk } from "../xml";
import { plainText } from "./plainText";
import { SHAPE_READERS } from "./shapes";

/** `walls` are the shapes that came from upright polygons. */
export type Contents = Pick<Overlay, "features" | "leftOut"> & { walls: Shape[] };

const MAX_NAME_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 4000;

/** Drawing settings that QGIS and My Maps save among a shape's own fields. */
const TOOL_FIELD = /^(gx_.*|tessellate|extrude|visibility|altitudeMode|drawOrder|icon)$/;

/** Never ends on half an emoji. */
const clip = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, "")}…` : text;

/** HTML is usually escaped or in CDATA, but may be written out as elements. */
const markupOf = (element: Element) =>
  childrenOf(element).length > 0 ? element.toString() : textOf(element);

/** GIS tools put what they know of a shape, such as its height limit, in fields. */
const fieldsOf = (data: Element): { label: string; value: string }[] => {
  const fields: { label: string; value: string }[] = [];
  walk(data, (field) => {
    if (field.localName !== "Data" && field.localName !== "SimpleData") return true;
    const label = plainText(childText(field, "displayName")) || (field.getAttribute("name") ?? "");
    const value = plainText(field.localName === "Data" ? childText(field, "value") : textOf(field));
    if (value && !TOOL_FIELD.test(label)) fields.push({ label, value });
    return false;
  });
  return fields;
};

const readPlacemark = (placemark: Element, { leftOut, walls }: Contents): Feature => {
  let name = "";
  let description = "";
  let data: Element | undefined;
  const shapes: Shape[] = [];
  const brokenBefore = leftOut.broken;

  walk(placemark, (element) => {
    const tag = element.localName;
    const shape = SHAPE_READERS.get(tag)?.(element);
    if (shape && tag === "Polygon" && shape.kind !== "polygon") walls.push(shape);
    if (shape) shapes.push(shape);
    else if (shape === null) leftOut.broken += 1;
    else if (tag === "name") name = plainText(textOf(element));
    else if (tag === "description") description = plainText(markupOf(element));
    else if (tag === "ExtendedData") data = element;
    else if (tag === "Model") leftOut.models += 1;
    else return tag === "GeometryCollection" || !!tag?.startsWith("Multi");
    return false;
  });

  // My Maps saves no coordinates for the places that it looked up by address.
  if (shapes.length === 0 && leftOut.broken === brokenBefore && childText(placemark, "address")) {
    leftOut.broken += 1;
  }
  if (data) {
    const fields = fieldsOf(data);
    name ||= fields.find(({ label }) => label.toLowerCase() === "name")?.value ?? "";
    const lines = fields
      .filter(({ value }) => value !== name && value !== description)
      .map(({ label, value }) => `${label}: ${value}`)
      .filter((line) => !description.includes(line));
    description = [description, ...lines].join("\n").trim();
  }
  return {
    name: clip(name, MAX_NAME_LENGTH),
    description: clip(description, MAX_DESCRIPTION_LENGTH),
    shapes,
  };
};

/** Adds what a document holds to `contents`. A link to a file of the same KMZ is not left out. */
export const readPlacemarks = (
  root: Element,
  contents: Contents,
  isPacked: (href: string) => boolean,
): void => {
  const { features, leftOut } = contents;
  const placemarkTags = new Set<string | null>(["Placemark"]);
  const visit = (element: Element): boolean => {
    if (placemarkTags.has(element.localName)) {
      const feature = readPlacemark(element, contents);
      if (feature.shapes.length > 0) features.push(feature);
      return false;
    }
    switch (element.localName) {
      case "Schema":
        // Before KML 2.2, Google Earth named the placemarks of a shapefile after their schema.
        if (element.getAttribute("parent") === "Placemark") {
          placemarkTags.add(element.getAttribute("name"));
        }
        return false;
      case "NetworkLink":
        if (!childrenOf(element).some((link) => isPacked(childText(link, "href")))) {
          leftOut.links += 1;
        }
        return false;
      case "GroundOverlay":
      case "PhotoOverlay":
      case "ScreenOverlay":
        leftOut.images += 1;
        return false;
      case "Style":
      case "Tour":
        return false;
      default:
        return true;
    }
  };
  if (visit(root)) walk(root, visit);
};
