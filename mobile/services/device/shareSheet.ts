import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import PictureShare from "react-native-share";
import type { ShareSheet } from "../../types/files";

/**
 * An app may still be reading a file after the sheet has closed, so each one stays until the next
 * of its kind is shared.
 */
const createOutgoing = (name: string): File => {
  const outbox = new Directory(Paths.cache, "outbox");
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  for (const earlier of outbox.list()) {
    if (earlier.name.endsWith(file.extension)) earlier.delete();
  }
  file.create();
  return file;
};

export const shareSheet: ShareSheet = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareFile: async ({ name, mimeType, write }) => {
    const file = createOutgoing(name);
    try {
      await write(async (text) => file.write(text, { append: true }));
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  // Of the three libraries, only this one sends a picture and text together on both systems.
  sharePicture: async ({ pngBase64, name, text }) => {
    const file = createOutgoing(name);
    file.write(pngBase64, { encoding: "base64" });
    await PictureShare.open({
      url: file.uri,
      type: "image/png",
      message: text,
      failOnCancel: false,
    });
  },
};
