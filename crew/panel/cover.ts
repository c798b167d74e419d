import { show, write } from "../dom";

const COVERS = {
  connecting: { title: "Finding the balloon…", advice: "", isBusy: true },
  online: {
    title: "Waiting for the balloon",
    advice:
      "Keep this page open. The map appears as soon as the pilot’s phone sends a position. If this link is from an earlier flight, ask the pilot for today’s.",
    isBusy: true,
  },
  offline: {
    title: "No connection",
    advice: "Check your signal. This page keeps trying by itself.",
    isBusy: true,
  },
  removed: {
    title: "This flight is no longer shared",
    advice: "The pilot has removed its track. To follow the balloon again, ask for a new link.",
    isBusy: false,
  },
  badLink: {
    title: "This link is not complete",
    advice:
      "Part of it is missing or mistyped. Ask the pilot to send it again, or scan the code on their phone.",
    isBusy: false,
  },
};

/** Fills the page while there is no track to show. */
export const showCover = (which: keyof typeof COVERS | null): void => {
  show("cover", which !== null);
  show("flight", which === null);
  if (which === null) return;
  const { title, advice, isBusy } = COVERS[which];
  write("cover-title", title);
  write("cover-advice", advice);
  show("cover-busy", isBusy);
  document.title = `${title} · Crownline`;
};
