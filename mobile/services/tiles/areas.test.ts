import { countTiles, tilePath, tilesOf } from "@crownline/core/map/tileGrid";
import { createStore } from "zustand/vanilla";
import { FOLDER_COVERAGE, folderTile, serveTileFolder } from "../../../test/stand-ins/tileFolder";
import { createTilesPhone, whenState } from "../../../test/stand-ins/tilesRig";
import { addOfflineArea, deleteOfflineArea } from "../storage/offlineAreas";
import { openTiles } from "./tiles";

const VALLEY = { ...FOLDER_COVERAGE, name: "Home valley" };
const FIELD = { ...VALLEY, name: "Launch field", bounds: [-0.72, 52.62, -0.68, 52.64] };
const pathsOf = (area) => tilesOf(area).map(tilePath).sort();
const ONE_TILE = pathsOf(VALLEY)[10];

let folder, phone, tiles, files;

beforeEach(async () => {
  folder = await serveTileFolder();
  phone = await createTilesPhone(folder.url);
  files = phone.tilePorts.store.files;
  tiles = await openTiles(phone);
  await whenState(tiles.config, Boolean);
});
afterEach(() => folder.close());

const settled = ({ areas } = tiles) =>
  whenState(areas, (all) => all.every(({ status }) => status !== "downloading"));
const download = async (area) => {
  await tiles.areas.add(area);
  return (await settled())[0];
};
const storedPaths = () => [...files.keys()].sort();
/** The server answers ten tiles, and then leaves requests open. */
const stallPartWay = async () => {
  const stalled = new Promise((resolve) => {
    folder.fault = () => {
      if (folder.requests.length === 14) resolve();
      return folder.requests.length > 10;
    };
  });
  await tiles.areas.add(VALLEY);
  await stalled;
  folder.fault = null;
  return tiles.areas.getState()[0].id;
};

test("stores every tile of an area at its own path, asking for each once", async () => {
  const area = await download(VALLEY);
  expect([...folder.requests].sort()).toEqual(pathsOf(VALLEY));
  for (const path of pathsOf(VALLEY))
    expect(Buffer.from(files.get(path))).toEqual(folderTile(path));
  expect(area).toMatchObject({
    status: "ready",
    tileCount: files.size,
    storedCount: files.size,
    bytes: Buffer.concat([...files.values()]).length,
  });
});

test.each([
  ["a web page with status 200", (response) => response.end("<html>Sign in</html>")],
  ["half a picture", (response) => response.end(folderTile(ONE_TILE).subarray(0, 100))],
  ["an error drawn as a picture", (response) => response.writeHead(403).end(folderTile(ONE_TILE))],
  ["a 404", (response) => response.writeHead(404).end()],
])("%s is not kept, and the area is not ready until that tile is", async (_, answer) => {
  folder.fault = (path, response) => path === ONE_TILE && answer(response);
  const area = await download(VALLEY);
  expect(area).toMatchObject({
    status: "failed",
    problem: "missing",
    storedCount: area.tileCount - 1,
  });
  expect(files.has(ONE_TILE)).toBe(false);

  folder.fault = null;
  folder.requests = [];
  await tiles.areas.resume(area.id);
  expect(await settled()).toMatchObject([{ status: "ready", problem: null }]);
  expect(folder.requests).toEqual([ONE_TILE]);
});

test("leaves a server alone once it refuses tile after tile", async () => {
  folder.fault = (_, response) => response.writeHead(403).end();
  expect(await download(VALLEY)).toMatchObject({ status: "failed", problem: "refused" });
  expect(folder.requests.length).toBeLessThan(16);
});

test("a resumed download gets past the tiles that the server does not have", async () => {
  const id = await stallPartWay();
  await tiles.areas.cancel(id);
  const abroad = tilesOf(VALLEY).map(tilePath).slice(10, -1);
  folder.fault = (path, response) => abroad.includes(path) && response.writeHead(404).end();
  await tiles.areas.resume(id);
  expect(await settled()).toMatchObject([{ problem: "missing", storedCount: 10 + 1 }]);
});

test("has four requests open at most, and cancelling ends them and keeps the tiles so far", async () => {
  await tiles.areas.cancel(await stallPartWay());
  expect(folder.requests).toHaveLength(10 + 4);
  expect(tiles.areas.getState()).toMatchObject([
    { status: "failed", problem: "cancelled", storedCount: 10 },
  ]);
  expect(tiles.areas.progress.getState()).toBeNull();
});

test("waits for signal and then carries on by itself", async () => {
  folder.fault = (_, response) => {
    if (folder.requests.length !== 10) return false;
    phone.online.setState(false);
    return response.destroy();
  };
  await tiles.areas.add(VALLEY);
  await whenState(tiles.areas.progress, (progress) => progress?.waiting === "forSignal");
  phone.online.setState(true);
  expect(await settled()).toMatchObject([{ status: "ready" }]);
  expect(folder.requests).toHaveLength(countTiles(VALLEY) + 1);
});

test("after a restart fetches only the rest, and not before the app is in front", async () => {
  const id = await stallPartWay();
  folder.requests = [];
  const inFront = createStore(() => false);
  const restarted = await openTiles({ ...phone, inFront });
  await tiles.config.refresh();
  expect(restarted.areas.progress.getState()).toBeNull();

  inFront.setState(true);
  expect(await settled(restarted)).toMatchObject([
    { status: "ready", storedCount: countTiles(VALLEY) },
  ]);
  expect(folder.requests).toHaveLength(countTiles(VALLEY) - 10);
  await tiles.areas.cancel(id);
});

test("an area whose tiles did not come to a new phone is no longer ready", async () => {
  await download(VALLEY);
  files.clear();
  const { areas } = await openTiles(phone);
  expect(await whenState(areas, ([area]) => area.status === "failed")).toMatchObject([
    { storedCount: 0, bytes: 0 },
  ]);
});

test("areas share tiles, and deleting one keeps those that the other needs", async () => {
  await tiles.areas.add(VALLEY);
  const field = await download(FIELD);
  expect(folder.requests).toHaveLength(countTiles(VALLEY));

  await tiles.areas.remove(tiles.areas.getState()[1].id);
  expect(storedPaths()).toEqual(pathsOf(FIELD));
  await tiles.areas.remove(field.id);
  expect([storedPaths(), tiles.areas.getState()]).toEqual([[], []]);
});

test("deleting the area being downloaded leaves none of its tiles, and the queue moves on", async () => {
  const id = await stallPartWay();
  await tiles.areas.add(FIELD);
  await tiles.areas.remove(id);
  expect(await settled()).toMatchObject([{ name: "Launch field", status: "ready" }]);
  expect(storedPaths()).toEqual(pathsOf(FIELD));
});

test("a restored area is ready if its tiles are here, and tiles of no area go", async () => {
  const old = await download(VALLEY);
  await tiles.areas.whileReplacing(async () => {
    await deleteOfflineArea(phone.database, old.id);
    await addOfflineArea(phone.database, { ...old, ...FIELD, id: "restored", status: "failed" });
  });
  expect(tiles.areas.getState()).toMatchObject([{ id: "restored", status: "ready" }]);
  expect(storedPaths()).toEqual(pathsOf(FIELD));
});

test("a full disk stops the download and says so", async () => {
  phone.tilePorts.store.save = () => Promise.reject(new Error("ENOSPC"));
  expect(await download(VALLEY)).toMatchObject({ status: "failed", problem: "noSpace" });
  expect(folder.requests).toHaveLength(4);
});

test("with a database too full to write, the download ends and its tiles can still be deleted", async () => {
  phone.crashReports.report = jest.fn();
  await tiles.areas.add(VALLEY);
  await phone.database.run((_, connection) => connection.exec("PRAGMA query_only = ON"));
  const [area] = await settled();
  expect(area).toMatchObject({ status: "failed", problem: "noSpace" });
  expect(phone.crashReports.report).toHaveBeenCalledTimes(1);

  await tiles.areas.remove(area.id).catch(() => undefined);
  expect(storedPaths()).toEqual([]);
});

test("a download moves to a newly announced tile server", async () => {
  const next = await serveTileFolder();
  await stallPartWay();
  await phone.settings.update({ serverUrl: next.url });
  const areas = await settled();
  next.close();
  expect(areas).toMatchObject([{ status: "ready" }]);
  expect(next.requests).toHaveLength(countTiles(VALLEY) - 10);
});

describe("refuses before it starts", () => {
  afterEach(() => expect([folder.requests, tiles.areas.getState()]).toEqual([[], []]));

  test("more than 30,000 tiles", () =>
    expect(tiles.areas.add({ ...VALLEY, bounds: [-2, 52, 0, 53], maxZoom: 15 })).rejects.toThrow(
      /at most 30.000 tiles/,
    ));

  test("an area that would leave no room to record", async () => {
    phone.tilePorts.store.freeBytes = async () => 100e6;
    await expect(tiles.areas.add(VALLEY)).rejects.toThrow("Not enough space");
  });

  test("a map server that forbids downloads", async () => {
    folder.config.downloadable = false;
    await tiles.config.refresh();
    await expect(tiles.areas.add(VALLEY)).rejects.toThrow("forbids downloads");
  });
});
