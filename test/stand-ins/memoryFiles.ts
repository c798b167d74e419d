import type { Progress } from "@crownline/core/formats/progress";
import type { OutgoingFile, PickedFile } from "@crownline/mobile/types/files";

export const pickedFile = (content: string | Uint8Array, name = "file"): PickedFile => {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
};

export const contentOf = async (file: OutgoingFile): Promise<string> => {
  let content = "";
  await file.write(async (text) => void (content += text));
  return content;
};

export const unwatched: Progress = async () => undefined;
