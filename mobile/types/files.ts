import type { ByteSource } from "@crownline/core/formats/byteSource";

export type PickedFile = ByteSource & { name: string };

/** Offers every kind of file. Empty when the pilot cancels. */
export type FilePicker = { pick(options: { multiple: boolean }): Promise<PickedFile[]> };

export type OutgoingFile = {
  name: string;
  mimeType: string;
  /** Produces the content a piece at a time. If it throws, nothing is shared. */
  write(append: (text: string) => Promise<void>): Promise<void>;
};

export type ShareSheet = {
  shareText(text: string): Promise<void>;
  shareFile(file: OutgoingFile): Promise<void>;
  sharePicture(picture: { pngBase64: string; name: string; text: string }): Promise<void>;
};
