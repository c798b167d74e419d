import type { FlightStatus } from "@crownline/core/protocol/fields";
import { MAX_MESSAGES_PER_SECOND, SEND_INTERVAL_MS } from "@crownline/core/protocol/limits";
import { SECOND_MS, toIso } from "@crownline/core/time";
import type { Reading } from "../../../dev/simulator/flight";
import { connectPilot, deleteRoom, newFlightKeys } from "../../server/clients";

type Server = { serverUrl: string; clock: { now(): number } };
type Options = { name?: string; bandHeightM?: number; groupCode?: string };
type Point = { t: number; lat?: number; lon?: number; altM?: number; vSpeedMs?: number };
type Sending = (pilot: Awaited<ReturnType<typeof connectPilot>>) => Promise<{ type: string }>;

const STEP = SEND_INTERVAL_MS / SECOND_MS;
/** The join is one of a socket's messages. */
const MESSAGES_PER_SOCKET = MAX_MESSAGES_PER_SECOND - 1;

/** A pilot with no app. `shareFlight(stack)` has a crew link at once, and `fly` fills it. */
export const shareFlight = (
  { serverUrl, clock }: Server,
  { name = "Morning Star", ...sharing }: Options = {},
) => {
  const { writeKey, roomId } = newFlightKeys();

  const send = async (sendings: Sending[]) => {
    for (let start = 0; start < sendings.length; start += MESSAGES_PER_SOCKET) {
      const pilot = await connectPilot(serverUrl, { writeKey, ...sharing });
      for (const sending of sendings.slice(start, start + MESSAGES_PER_SOCKET)) {
        const answer = await sending(pilot);
        if (answer.type !== "ack") throw new Error(JSON.stringify(answer));
      }
      pilot.socket.close();
    }
  };
  const report = (...points: Point[]) =>
    send(
      points.map(
        ({ t, ...fields }) =>
          (pilot) =>
            pilot.report(t, { name, ...fields }),
      ),
    );
  const declare = (status: FlightStatus, since = clock.now()) =>
    send([(pilot) => pilot.declare(clock.now(), status, { statusAt: toIso(since) })]);

  return {
    crewUrl: `${serverUrl}/f/${roomId}`,
    report,
    declare,
    remove: () => deleteRoom(serverUrl, roomId, writeKey),
    /** Publishes every fifth reading, shifted so that the last is at `until`. Resolves to those points. */
    async fly(readings: readonly Reading[], until = clock.now()) {
      const sent = readings.filter((_, index) => (readings.length - 1 - index) % STEP === 0);
      const shiftMs = until - (sent.at(-1)?.t ?? until);
      const points = sent.map(({ t, lat, lon, altM }, index) => {
        const vSpeedMs = (altM - (sent[index - 1]?.altM ?? altM)) / STEP;
        return { t: t + shiftMs, lat, lon, altM, vSpeedMs };
      });
      await declare("flying", points[0]?.t);
      await report(...points);
      return points;
    },
  };
};
