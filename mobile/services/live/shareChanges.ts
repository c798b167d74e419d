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

/** `landingAt` is null unless a touchdown was seen. */
type Ending = { t: number; landingAt: number | null };

const lastWord = ({ t, landingAt }: Ending): Pick<Farewell, "status" | "statusAt"> =>
  landingAt === null ? { status: "ended", statusAt: t } : { status: "landed", statusAt: landingAt };

const narrowedTo = (farewell: Farewell, { withCrew, groupCode }: Sharing): Farewell => ({
  ...farewell,
  withCrew: farewell.withCrew && withCrew,
  groupCode: farewell.groupCode === groupCode ? groupCode : "",
});

/**
 * Leaves the share resting. Those who are shut out get no more positions, not even one that was
 * owed, but they are told so, or they would take it for a lost signal.
 */
export const withSharing = (share: Share, sharing: Sharing, ending: Ending): Share => {
  const shutOut = {
    withCrew: share.withCrew && !sharing.withCrew,
    groupCode: isShared(sharing) ? "" : share.groupCode,
  };
  const farewells = share.farewells
    .map((owed) => (owed.point ? narrowedTo(owed, sharing) : owed))
    .concat(share.stage === "sending" ? [{ ...shutOut, ...lastWord(ending), point: null }] : [])
    .filter(isShared);
  return { ...share, ...sharing, stage: "resting", farewells };
};

export const stopped = (share: Share, ending: Ending, lastPoint: Farewell["point"]): Share => {
  const { withCrew, groupCode } = share;
  const farewell = { withCrew, groupCode, ...lastWord(ending), point: toSharedPoint(lastPoint) };
  return { ...share, stage: "resting", farewells: [...share.farewells, farewell] };
};

export const withdrawn = (share: Share): Share => ({ ...share, stage: "removing", farewells: [] });
