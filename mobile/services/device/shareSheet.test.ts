import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import PictureShare from "react-native-share";
import { shareSheet } from "./shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const shareFile = (name, ...pieces) =>
  shareSheet.shareFile({
    name,
    mimeType: "text/csv",
    write: async (append) => {
      for (const piece of pieces) {
        if (piece instanceof Error) throw piece;
        await append(piece);
      }
    },
  });
const outbox = () => new Directory(Paths.cache, "outbox");
const namesInOutbox = () => Array.from(outbox().list(), ({ name }) => name).sort();

afterEach(() => {
  jest.clearAllMocks();
  if (outbox().exists) outbox().delete();
});

test("text goes to the system's sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
  await shareSheet.shareText("Follow Morning Star");
  expect(share).toHaveBeenCalledWith({ message: "Follow Morning Star" });
});

test("a file is written piece by piece, and shared under its name", async () => {
  await shareFile("logbook.csv", "an earlier export");
  await shareFile("logbook.csv", "Site\r\n", "Château-d’Œx 佐賀\r\n");
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/logbook\.csv$/);
  expect(options.mimeType).toBe("text/csv");
  expect(await new File(uri).text()).toBe("Site\r\nChâteau-d’Œx 佐賀\r\n");
});

test("a file that cannot be finished is neither shared nor kept", async () => {
  await expect(shareFile("backup.json", "[", new Error("full"))).rejects.toThrow("full");
  expect(shareAsync).not.toHaveBeenCalled();
  expect(namesInOutbox()).toEqual([]);
});

test("a file stays for the receiving app until the next of its kind", async () => {
  for (const name of ["may.json", "logbook.csv", "june.json"]) await shareFile(name, "x");
  expect(namesInOutbox()).toEqual(["june.json", "logbook.csv"]);
});

test("a picture goes with its text, and closing the sheet is no error", async () => {
  await shareSheet.sharePicture({ pngBase64: "iVBORw==", name: "flight.png", text: "12.4 km" });
  const [options] = PictureShare.open.mock.lastCall;
  expect(options).toMatchObject({ type: "image/png", message: "12.4 km", failOnCancel: false });
  // The library's Android file provider serves the cache folder only.
  expect(options.url.startsWith(Paths.cache.uri)).toBe(true);
  expect([...(await new File(options.url).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
