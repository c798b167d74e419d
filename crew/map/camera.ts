import * as L from "leaflet";
import { onPress, part } from "../dom";

const CLOSEST_FIT_ZOOM = 15;
/** Close enough to read the lanes. */
const FOLLOW_ZOOM = 14;
/** Clear of the controls at the right, with room for the balloon and for labels. */
const MARGIN = { top: 64, right: 84, bottom: 40, left: 32, card: 16 };

type Subject = { balloon: L.LatLng; all: L.LatLngBounds };

/**
 * The part of the map that is clear of cards. An open wind table leaves too little of a phone's,
 * so it may cover the track, and only the balloon is kept above it.
 */
const measureRoom = () => {
  const frame = part("map").getBoundingClientRect();
  const heading = part("heading").getBoundingClientRect();
  const winds = part("winds").getBoundingClientRect();
  const isUnderCards = heading.right > frame.left;
  const isUnderTable = isUnderCards && winds.width > frame.width / 3;
  const left = isUnderCards && !isUnderTable ? winds.right + MARGIN.card : MARGIN.left;
  const top = MARGIN.top + (isUnderCards ? heading.bottom : 0);
  return {
    area: L.bounds([left, top], [frame.width - MARGIN.right, frame.height - MARGIN.bottom]),
    balloonFloor: isUnderTable ? winds.top - MARGIN.card : frame.height,
  };
};

/** Keeps the whole flight in view, or the balloon in the middle, until the viewer takes over. */
export const createCamera = (map: L.Map) => {
  let mode: "whole" | "follow" | "free" = "whole";
  let subject: Subject | null = null;
  let isAiming = false;

  const aim = (leastZoom = 0) => {
    if (!subject || mode === "free") return;
    const { balloon, all } = subject;
    const { area, balloonFloor } = measureRoom();
    const framed = mode === "whole" ? all : L.latLngBounds([balloon]);
    const zoom =
      mode === "whole"
        ? Math.min(
            CLOSEST_FIT_ZOOM,
            map.getBoundsZoom(all, false, map.getSize().subtract(area.getSize())),
          )
        : Math.max(leastZoom, map.getZoom());
    const pixel = (at: L.LatLng) => map.project(at, zoom);
    const middle = L.bounds(pixel(framed.getNorthWest()), pixel(framed.getSouthEast())).getCenter();
    const corner = middle.subtract(area.getCenter());
    corner.y = Math.max(corner.y, pixel(balloon).y - balloonFloor);
    const centre = map.unproject(corner.add(map.getSize().divideBy(2)), zoom);
    isAiming = true;
    map.setView(centre, zoom, zoom === map.getZoom() ? {} : { animate: false });
    isAiming = false;
  };

  const choose = (chosen: typeof mode) => {
    mode = chosen;
    for (const id of ["whole", "follow"]) {
      part(id).setAttribute("aria-pressed", String(id === mode));
    }
    aim(FOLLOW_ZOOM);
  };

  const isInView = ({ all }: Subject) => {
    const corners = [all.getNorthWest(), all.getSouthEast()];
    const { area } = measureRoom();
    return corners.every((at) => area.contains(map.latLngToContainerPoint(at)));
  };

  choose("whole");
  onPress("whole", () => choose("whole"));
  onPress("follow", () => choose("follow"));
  onPress("zoom-in", () => map.zoomIn());
  onPress("zoom-out", () => map.zoomOut());
  map.on("dragstart", () => choose("free"));
  map.on("keydown", ({ originalEvent }) => originalEvent.key.startsWith("Arrow") && choose("free"));
  map.on("zoomstart", () => mode === "whole" && !isAiming && choose("free"));
  map.on("zoomend", () => isAiming || aim());

  const sizes = new ResizeObserver(() => {
    if (part("flight").hidden) return;
    map.invalidateSize();
    aim();
  });
  for (const id of ["map", "heading", "winds"]) sizes.observe(part(id));

  /** `isNewScene` frames afresh, where otherwise the whole flight is left alone while it fits. */
  return (next: Subject, isNewScene: boolean): void => {
    const hasMoved = !subject?.balloon.equals(next.balloon);
    subject = next;
    if (mode === "whole" ? isNewScene || !isInView(next) : hasMoved) aim();
  };
};
