import { moveBy } from "@crownline/core/flight/geo";
import { indexAt } from "@crownline/core/flight/series";
import { SEND_INTERVAL_MS } from "@crownline/core/protocol/limits";
import type { Stack } from "../../../dev/hub/stack";
import type { Reading } from "../../../dev/simulator/flight";
import { connectPilot } from "../../server/clients";

type Crowd = { groupCode: string; size: number; readings: readonly Reading[]; startedAt: number };

// Stays within the server's ten messages a second.
const PULSE_MS = 160;

/** Pilots with no app fly `readings` from `startedAt`, spread round them, until the result is called. */
export const flyCrowd = async (
  { serverUrl, clock }: Pick<Stack, "serverUrl" | "clock">,
  { groupCode, size, readings, startedAt }: Crowd,
): Promise<() => void> => {
  const pilots = await Promise.all(
    Array.from({ length: size }, () => connectPilot(serverUrl, { groupCode })),
  );
  await Promise.all(pilots.map((pilot) => pilot.declare(clock.now(), "flying")));

  let sentAt = 0;
  const pulse = setInterval(() => {
    const t = clock.now() - (clock.now() % SEND_INTERVAL_MS);
    const reading = readings[indexAt(readings, (readings[0]?.t ?? 0) + t - startedAt)];
    if (t === sentAt || !reading) return;
    sentAt = t;
    pilots.forEach((pilot, index) => {
      const awayM = 300 + 60 * index;
      const offset = { eastM: awayM * Math.sin(index), northM: awayM * Math.cos(index) };
      const place = { ...moveBy(reading, offset), altM: reading.altM + 20 * index };
      pilot.send(pilot.position(t, { ...place, name: `Balloon ${index + 1}` }));
    });
  }, PULSE_MS);

  return () => {
    clearInterval(pulse);
    for (const { socket } of pilots) socket.close();
  };
};
