/** A file that may be too large to hold in memory. */
export type ByteSource = {
  sizeBytes: number;
  /** Reads `length` bytes from `offset`, or fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
};
