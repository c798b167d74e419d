import { boundsOf } from "@crownline/core/flight/geo";
import { projectionMarks } from "@crownline/core/flight/projection";
import type { Position } from "@crownline/core/flight/track";
import * as L from "leaflet";
import { iconMarkup, part } from "../dom";
import type { Sight } from "../room/sight";
import type { Standing } from "../room/standing";
import { createCamera } from "./camera";
import { createMarkerLayer, createProjectionLine, type Marker } from "./markers";
import { placeNear } from "./place";
import { addTiles } from "./tiles";
import { createTrackLayer } from "./trackLayer";

/** Marks that are closer together have no room for their labels. */
const LABEL_PIXELS = 20;

const BALLOON = { kind: "balloon", label: "Balloon", html: iconMarkup("mark") };
const LAST_SEEN = { ...BALLOON, kind: "balloon unsure", label: "Last known position" };
const BALLOON_WHEN: Record<Standing, Omit<Marker, "at">> = {
  waiting: BALLOON,
  flying: BALLOON,
  lost: LAST_SEEN,
  offline: LAST_SEEN,
  ended: LAST_SEEN,
  landed: { kind: "pin", label: "Landing place", html: iconMarkup("pin") },
};

export const createFlightMap = () => {
  const map = L.map(part("map"), {
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    zoomSnap: 0.25,
    minZoom: 2,
    maxZoom: 18,
  });
  const drawTrack = createTrackLayer(map);
  const drawMarkers = createMarkerLayer(map);
  const projectionLine = createProjectionLine(map);
  const aim = createCamera(map);
  let scene = "";
  void addTiles(map);

  const spaceLabels = () => {
    const [from, to] = (projectionLine.getLatLngs() as L.LatLng[]).map((at) => map.project(at));
    if (!from || !to) return;
    const { x, y } = to.subtract(from);
    part("map").classList.toggle("crowded", Math.hypot(x, y) < LABEL_PIXELS);
    part("map").classList.toggle("sideways", Math.abs(x) > Math.abs(y));
  };
  map.on("zoomend", spaceLabels);

  return ({ room, latest, standing, drift, runs }: Sight, viewer: Position | null): void => {
    const launch = room.points[0] ?? latest;
    const place = placeNear(launch);
    const balloon = place(latest);
    const ahead = projectionMarks(latest, standing === "flying" ? drift : null).map(
      ({ minutes, position }) => ({
        kind: "ahead",
        label: `In ${minutes} minutes`,
        html: `<span>${minutes}′</span>`,
        at: place(position),
      }),
    );
    const markers: Marker[] = [
      { kind: "launch", label: "Start of the track", html: "", at: place(launch) },
      ...ahead,
      ...(viewer
        ? [{ kind: "you", label: "You", html: "<span>You</span>", at: place(viewer) }]
        : []),
      { ...BALLOON_WHEN[standing], at: balloon },
    ];

    const all = L.latLngBounds(markers.map(({ at }) => at));
    const track = boundsOf(room.points);
    if (track) {
      const [west, south, east, north] = track;
      all.extend(place({ lat: south, lon: west })).extend(place({ lat: north, lon: east }));
    }
    const nextScene = `${standing} ${viewer !== null}`;
    aim({ balloon, all }, nextScene !== scene);
    scene = nextScene;

    drawTrack(runs, place);
    drawMarkers(markers);
    projectionLine.setLatLngs([balloon, ...ahead.map(({ at }) => at)]);
    spaceLabels();
  };
};
