import { MINUTE_MS } from "@crownline/core/time";

/** For each address and route. A festival's phones share a few carrier addresses. */
export const FESTIVAL_RATE = { max: 5000, timeWindow: MINUTE_MS };
