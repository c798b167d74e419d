import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import type { FilePicker, PickedFile } from "../../types/files";

const asPickedFile = (copy: File, name: string): PickedFile => ({
  name,
  // Android's document providers need not report a size, so the copy is measured.
  sizeBytes: copy.size,
  read: async (offset, length) => {
    const handle = copy.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

/** The picker copies files into a cache folder of its own, and never clears it. */
const deleteEarlierCopies = (copies: readonly File[]): void => {
  const names = new Set(copies.map(({ name }) => name));
  for (const entry of copies[0]?.parentDirectory.list() ?? []) {
    if (!names.has(entry.name)) entry.delete();
  }
};

export const filePicker: FilePicker = {
  pick: async ({ multiple }) => {
    // iOS greys out files of a type that it does not know, such as IGC, unless all are offered.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      multiple,
      copyToCacheDirectory: true,
    });
    if (!assets) return [];
    deleteEarlierCopies(assets.map(({ uri }) => new File(uri)));
    return assets.map(({ uri, name }) => asPickedFile(new File(uri), name));
  },
};
