import { Directory, File, Paths } from "expo-file-system";
import { createTilePorts } from "./tilePorts";

const TILE = { z: 12, x: 2040, y: 1340 };
const PICTURE = Uint8Array.of(1, 2, 3);

const { source, store } = createTilePorts({ userAgent: "Crownline/1.0.0", builtInTileUrl: null });
const column = () => new Directory(Paths.document, "tiles/12/2040").list().map(({ name }) => name);

afterEach(async () => {
  jest.restoreAllMocks();
  await store.remove(TILE);
});

test("keeps a tile among the documents, at the path that the map reads", async () => {
  await store.save(TILE, PICTURE);
  const uri = `${store.directory}/12/2040/1340`;
  expect(store.directory).toBe(`${Paths.document.uri}tiles`);
  expect(await new File(uri).bytes()).toEqual(PICTURE);
  expect([await store.uriOf(TILE), await store.sizeOf(TILE), column()]).toEqual([uri, 3, ["1340"]]);

  await store.remove(TILE);
  expect([await store.uriOf(TILE), await store.sizeOf(TILE)]).toEqual([null, null]);
});

test("a write that fails halfway leaves nothing behind", async () => {
  const write = File.prototype.write;
  jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
    write.call(this, bytes.subarray(0, 1));
    throw new Error("No space left on device");
  });
  await expect(store.save(TILE, PICTURE)).rejects.toThrow("No space");
  expect(column()).toEqual([]);
});

test("an empty file counts as missing, and is replaced", async () => {
  new File(store.directory, "12/2040/1340").create({ intermediates: true });
  expect(await store.sizeOf(TILE)).toBeNull();
  await store.save(TILE, PICTURE);
  expect(await store.sizeOf(TILE)).toBe(3);
});

test("names the app to the tile server", async () => {
  const fetching = jest.spyOn(globalThis, "fetch").mockResolvedValue({});
  const { signal } = new AbortController();
  await source("https://tiles.example/8/1/2.png", signal);
  expect(fetching).toHaveBeenCalledWith("https://tiles.example/8/1/2.png", {
    signal,
    headers: { "User-Agent": "Crownline/1.0.0" },
  });
});
