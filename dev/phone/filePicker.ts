import type { FilePicker, PickedFile } from "@crownline/mobile/types/files";

const asPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

/** The browser's own file chooser. */
export const browserFilePicker: FilePicker = {
  pick: ({ multiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        multiple,
        hidden: true,
      });
      const finish = () => {
        resolve(Array.from(input.files ?? [], asPickedFile));
        input.remove();
      };
      input.addEventListener("change", finish);
      input.addEventListener("cancel", finish);
      document.body.append(input);
      input.click();
    }),
};
