import type { Farewell, Share } from "../../types/share";
import { toSharedPoint } from "./reports";
import type { Sharing } from "./types";

export const isShared = ({ withCrew, groupCode }: Sharing): boolean => withCrew || groupCode !== "";

/** A farewell that has not gone yet is dropped if its audience is following again. */
export const resumed = (share: Share): Share => ({
  ...share,
  stage: "sending",
  farewells: share.farewells.filter(({ withCrew }) => withCrew && !share.withCrew),
});

/** Those who are shut out are told so, with no position, or they would take it for a lost signal. */
export const withSharing = (share: Share, sharing: Sharing, now: number): Share => {
  const shutOut = {
    withCrew: share.withCrew && !sharing.withCrew,
    groupCode: isShared(sharing) ? "" : share.groupCode,
  };
  const farewells: Farewell[] =
    share.stage === "sending" && isShared(shutOut)
      ? [...share.farewells, { ...shutOut, status: "ended", statusAt: now, point: null }]
      : share.farewells;
  const changed: Share = { ...share, ...sharing, stage: "resting", farewells };
  return isShared(sharing) ? resumed(changed) : changed;
};

export const stopped = (
  share: Share,
  { t, landingAt }: { t: number; landingAt: number | null },
  lastPoint: Farewell["point"],
): Share => ({
  ...share,
  stage: "resting",
  farewells: [
    ...share.farewells,
    {
      withCrew: share.withCrew,
      groupCode: share.groupCode,
      status: landingAt === null ? "ended" : "landed",
      statusAt: landingAt ?? t,
      point: toSharedPoint(lastPoint),
    },
  ],
});

export const withdrawn = (share: Share): Share => ({ ...share, stage: "removing", farewells: [] });
