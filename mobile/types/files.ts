export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Reads `length` bytes from `offset`, or fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
};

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
