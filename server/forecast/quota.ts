import { DAY_MS, HOUR_MS, MINUTE_MS } from "@crownline/core/time";
import ipaddr from "ipaddr.js";
import { createHash } from "node:crypto";
import { CALLS_PER_PLACE } from "./openMeteo";
import type { Spending } from "./store";

/** Shares of the day's calls. The free tier allows 6% of them in a minute. */
const WINDOWS = [
  { spanMs: MINUTE_MS, forAll: 0.058, forOneClient: 0.036 },
  { spanMs: HOUR_MS, forAll: 0.4, forOneClient: 0.1 },
  { spanMs: DAY_MS, forAll: 0.98, forOneClient: 0.25 },
];

/** Fields of arrows stop short of each limit, which leaves pilots the forecast for their own place. */
const FIELD_SHARE = 0.8;

export type Asker = { client: string; forField: boolean };

/** One name for an IPv4 address or an IPv6 /56, too short to give the address away. */
export const clientOf = (address: string): string => {
  const network = ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 7) : [];
  return createHash("sha256").update(Uint8Array.from(network)).digest("hex").slice(0, 5);
};

/** Those of `asks`, one place each, that the quota still has room for. */
export const withinQuota = <Ask extends Asker>(
  asks: readonly Ask[],
  { spending, callsPerDay, now }: { spending: Spending[]; callsPerDay: number; now: number },
): Ask[] => {
  const tallies = WINDOWS.map(({ spanMs, forAll, forOneClient }) => {
    const byClient = new Map<string, number>();
    let total = 0;
    const add = (client: string, places: number) => {
      byClient.set(client, (byClient.get(client) ?? 0) + places);
      total += places;
    };
    const hasRoom = ({ client, forField }: Asker) => {
      const places = (callsPerDay / CALLS_PER_PLACE) * (forField ? FIELD_SHARE : 1);
      const own = byClient.get(client) ?? 0;
      return total < Math.round(places * forAll) && own < Math.round(places * forOneClient);
    };
    for (const { client, places, at } of spending) if (at > now - spanMs) add(client, places);
    return { add, hasRoom };
  });

  const granted: Ask[] = [];
  for (const ask of asks) {
    if (!tallies.every((tally) => tally.hasRoom(ask))) continue;
    for (const tally of tallies) tally.add(ask.client, 1);
    granted.push(ask);
  }
  return granted;
};

/** A failed call counts for a minute only: that paces retries, yet an outage doesn't cost the day. */
export const spendingOn = (asks: readonly Asker[], answered: boolean, at: number): Spending[] =>
  [...new Set(asks.map(({ client }) => client))].map((client) => ({
    client,
    places: asks.filter((ask) => ask.client === client).length,
    at,
    expiresAt: at + (answered ? DAY_MS : MINUTE_MS),
  }));
