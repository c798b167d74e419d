import { MINUTE_MS } from "@crownline/core/time";
import type { ShareSheet } from "@crownline/mobile/types/files";

const NOTE_ID = "shared-text";

// Presses pass through the note, so it is never in the way of the app.
const NOTE_STYLE = `
  position: fixed; z-index: 10000; top: 12px; left: 12px; max-width: min(336px, 100vw - 56px);
  padding: 12px 16px; border-radius: 12px; background: #10222e; color: #fff;
  box-shadow: 0 4px 16px #0006; font: 14px/1.45 system-ui, sans-serif;
  white-space: pre-wrap; overflow-wrap: anywhere; pointer-events: none`;

const linkTo = (href: string): HTMLAnchorElement => {
  const link = Object.assign(document.createElement("a"), { href, target: "_blank", text: href });
  link.style.cssText = "color: #8fd8ff; pointer-events: auto";
  return link;
};

/** Shows what the receiving app would get, until the next press elsewhere. */
const showText = (text: string): void => {
  document.getElementById(NOTE_ID)?.remove();
  const note = Object.assign(document.createElement("div"), {
    id: NOTE_ID,
    role: "status",
    ariaLabel: "Shared text",
  });
  note.style.cssText = NOTE_STYLE;
  note.append(...text.split(/(https?:\/\/\S+)/).map((part, i) => (i % 2 ? linkTo(part) : part)));
  const dismiss = ({ target }: PointerEvent) => {
    if (target instanceof Node && note.contains(target)) return;
    note.remove();
    document.removeEventListener("pointerdown", dismiss, true);
  };
  document.addEventListener("pointerdown", dismiss, true);
  document.body.append(note);
};

const download = (content: Blob, name: string): void => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
};

/** Files become downloads, and text shows in a note. */
export const browserShareSheet: ShareSheet = {
  shareText: async (text) => showText(text),
  shareFile: async ({ name, mimeType, write }) => {
    const pieces: Blob[] = [];
    await write(async (text) => void pieces.push(new Blob([text])));
    download(new Blob(pieces, { type: mimeType }), name);
  },
  sharePicture: async ({ pngBase64, name, text }) => {
    const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0));
    download(new Blob([bytes], { type: "image/png" }), name);
    showText(text);
  },
};
