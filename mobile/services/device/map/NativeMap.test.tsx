import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { Platform, Text } from "react-native";
import MapView, { Marker, Polygon, Polyline, UrlTile } from "react-native-maps";
import { createTilePorts } from "../tilePorts";
import { NativeMap } from "./NativeMap";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.useFakeTimers();

const android = Platform.OS === "android";
const toRegion = jest.spyOn(MapView.prototype, "animateToRegion").mockImplementation();
const setCamera = jest.spyOn(MapView.prototype, "setCamera").mockImplementation();

const POINTS = [
  { lat: 52.6, lon: -0.7 },
  { lat: 52.7, lon: -0.6 },
  { lat: 52.6, lon: -0.6 },
];
const NETWORK = { kind: "network", urlTemplate: "https://tiles.example.org/{z}/{x}/{y}.png" };
const BASE = { mapType: "open", tileLayers: [NETWORK], camera: { centre: POINTS[0], zoom: 13 } };
const line = (level) => ({ id: level, level, points: POINTS, colour: "#2563EB", width: 5 });
const zone = () => ({
  id: "zone",
  outer: POINTS,
  holes: [],
  colour: "#C62828",
  fill: "#C6282833",
  width: 2,
});
const TRACK = { id: "track", lines: [line("track"), line("trackOutline")] };

const all = (type) => screen.UNSAFE_queryAllByType(type);
const map = () => screen.UNSAFE_getByType(MapView);
const nativeEvent = (name, payload) =>
  act(() => map().findByType("RNMapsMapView").props[name]({ nativeEvent: payload }));
const layOut = () =>
  fireEvent(screen.getByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });

const show = (props) => {
  render(<NativeMap {...BASE} {...props} />);
  layOut();
  nativeEvent("onMapReady");
  return (changes) => screen.rerender(<NativeMap {...BASE} {...props} {...changes} />);
};

beforeEach(() => jest.clearAllMocks());

test("the open map shows only its tiles, and the commercial one is Google's", () => {
  const change = show();
  expect(map().props).toMatchObject(
    android ? { provider: "google", mapType: "none" } : { provider: undefined },
  );
  expect(all(UrlTile)[0].props.shouldReplaceMapContent).toBe(true);
  const before = map().instance;

  change({ mapType: "commercial", tileLayers: [] });
  expect(map().props).toMatchObject({ provider: "google", mapType: "hybrid" });
  expect(map().instance === before).toBe(android);
});

test("reads downloaded tiles where they were saved, and never fetches into that folder", async () => {
  const { store } = createTilePorts({ userAgent: "Crownline", builtInTileUrl: null });
  await store.save({ z: 15, x: 16320, y: 10731 }, new Uint8Array([1]));
  show({ tileLayers: [{ kind: "downloaded", directory: store.directory, maxZoom: 15 }, NETWORK] });

  const [downloaded, network] = all(UrlTile).map(({ props }) => props);
  expect(new File(`${downloaded.tileCachePath}/15/16320/10731`).exists).toBe(true);
  expect(downloaded).toMatchObject({ offlineMode: true, maximumNativeZ: 15, zIndex: -2 });
  expect(downloaded.maximumZ).toBeUndefined();
  expect(network).toMatchObject({ urlTemplate: NETWORK.urlTemplate, zIndex: -1 });
  expect(network.tileCachePath).toBeUndefined();
});

test("mounts tiles, overlays, outline and track in that order, with rising zIndex", () => {
  show({ polygons: [zone()], lineBatches: [TRACK, { id: "wires", lines: [line("overlay")] }] });
  const drawn = map().findAll(({ type }) => [UrlTile, Polygon, Polyline].includes(type));
  expect(drawn.map(({ props }) => props.zIndex ?? 0)).toEqual([-1, 0, 1, 4, 5]);
});

test("a growing track leaves its finished lines untouched", () => {
  const change = show({ lineBatches: [TRACK] });
  const finished = all(Polyline)[0].props;
  change({ lineBatches: [TRACK, { id: "newest", lines: [line("track")] }] });
  expect(all(Polyline)).toHaveLength(3);
  expect(all(Polyline)[0].props).toBe(finished);
});

test("on Apple's map, which stacks by age, the track is added again above a new zone", () => {
  const change = show({ lineBatches: [TRACK] });
  const before = all(Polyline)[0].instance;
  change({ polygons: [zone()] });
  expect(all(Polyline)[0].instance === before).toBe(android);
});

test("frames bounds across the date line, then follows without changing the zoom", () => {
  const onViewportChange = jest.fn();
  const change = show({
    camera: { bounds: [179.9, -17, 180.3, -16.9], padding: 40 },
    onViewportChange,
  });
  expect(toRegion.mock.lastCall[0]).toMatchObject({
    longitude: expect.closeTo(-179.9),
    longitudeDelta: expect.closeTo(0.5),
  });

  const region = {
    latitude: -17,
    longitude: 180,
    latitudeDelta: 2,
    longitudeDelta: android ? -359 : 1,
  };
  nativeEvent("onRegionChangeComplete", { region });
  expect(onViewportChange.mock.lastCall[0]).toMatchObject({
    bounds: [179.5, -18, 180.5, -16],
    zoom: expect.closeTo(9.14),
  });

  change({ camera: { centre: POINTS[1] } });
  expect(setCamera.mock.calls).toEqual([[{ center: { latitude: 52.7, longitude: -0.6 } }]]);
  expect(toRegion).toHaveBeenCalledTimes(1);
});

test("a marker is copied to a bitmap only just after its face changed", () => {
  const marker = {
    id: "own",
    position: POINTS[0],
    label: "You",
    face: <Text>A</Text>,
    faceKey: "A",
    size: { width: 30, height: 40 },
    anchor: { x: 0.5, y: 1 },
  };
  const change = show({ markers: [marker] });
  expect(all(Marker)[0].props).toMatchObject({
    tracksViewChanges: true,
    centerOffset: { x: 0, y: -20 },
  });
  act(() => jest.runAllTimers());

  change({ markers: [{ ...marker, position: POINTS[1] }] });
  expect(all(Marker)[0].props.tracksViewChanges).toBe(false);
  change({ markers: [{ ...marker, faceKey: "B" }] });
  expect(all(Marker)[0].props.tracksViewChanges).toBe(true);
});

test("reports presses on the map, but not those on a marker", () => {
  const handlers = { onPress: jest.fn(), onLongPress: jest.fn(), onPan: jest.fn() };
  show(handlers);
  const coordinate = { latitude: 1, longitude: 2 };
  nativeEvent("onPress", { coordinate, action: "marker-press" });
  for (const name of ["onPress", "onLongPress", "onPanDrag"]) nativeEvent(name, { coordinate });
  expect(handlers.onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  expect(handlers.onLongPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  expect(handlers.onPan).toHaveBeenCalledTimes(1);
});
