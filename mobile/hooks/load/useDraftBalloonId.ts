import { useLoadDraft } from "./useLoadDraft";

/** The balloon that the load calculator's draft uses. */
export const useDraftBalloonId = (): string | null => useLoadDraft().data?.balloonId ?? null;
