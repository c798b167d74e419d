import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { filePicker } from "./filePicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

/** As the native picker does: a copy under a made-up name, with no size on some Android phones. */
const choose = (files) => {
  const assets = Object.entries(files).map(([name, text]) => {
    const copy = new File(Paths.cache, "DocumentPicker", `copy-of-${name}`);
    copy.create({ intermediates: true, overwrite: true });
    copy.write(text);
    return { name, uri: copy.uri };
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
  return assets;
};

test("offers every kind of file, and gives nothing when the pilot cancels", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await filePicker.pick({ multiple: true })).toEqual([]);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: "*/*",
    multiple: true,
    copyToCacheDirectory: true,
  });
});

test("gives each file's own name and size, and reads any part of it", async () => {
  choose({ "dawn.gpx": "0123456789", "dusk.igc": "abc" });
  const [dawn, dusk] = await filePicker.pick({ multiple: true });
  const part = async (offset, length) => String.fromCharCode(...(await dawn.read(offset, length)));
  expect([dawn, dusk]).toMatchObject([
    { name: "dawn.gpx", sizeBytes: 10 },
    { name: "dusk.igc", sizeBytes: 3 },
  ]);
  expect([await part(8, 4), await part(0, 4), await part(10, 4)]).toEqual(["89", "0123", ""]);
});

test("clears away the copies of files picked before", async () => {
  const [earlier] = choose({ "backup.json": "[]" });
  await filePicker.pick({ multiple: false });
  const [later] = choose({ "zones.kml": "<kml/>" });
  await filePicker.pick({ multiple: false });
  expect([new File(earlier.uri).exists, new File(later.uri).exists]).toEqual([false, true]);
});
