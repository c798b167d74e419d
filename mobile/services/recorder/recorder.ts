import { newOuting } from "@crownline/core/flight/outing";
import type { Fix } from "@crownline/core/flight/track";
import { blankFlight } from "@crownline/core/records/flight";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Foundation } from "../foundation";
import { createQueue } from "../queue";
import { insertRecording, loadRecording } from "../storage/recordings";
import { createActiveFlight, type FlightNeeds } from "./activeFlight";
import { alertOnLanding } from "./landingAlert";
import { createSensors, type SensorNeeds } from "./sensors";
import type { Recorder, RecorderEvent } from "./types";

type Needs = FlightNeeds & SensorNeeds & Pick<Foundation, "newId" | "alerts">;

/** Goes on with the flight that SQLite holds, if there is one. */
export const openRecorder = async (needs: Needs): Promise<Recorder> => {
  const { database, clock, crashReports } = needs;
  const sensors = createSensors(needs);
  const resumed = await loadRecording(database);
  let active = resumed && createActiveFlight(needs, sensors, resumed);

  const { setState, ...recording } = createStore(() => active?.view() ?? null);
  const listeners = new Set<(event: RecorderEvent) => void>();
  const enqueue = createQueue();
  alertOnLanding(needs, recording);

  // A fault in a screen, or in the live link, must not reach the recording.
  const guarded = (work: () => void) => {
    try {
      work();
    } catch (error) {
      crashReports.report(error, "recorder");
    }
  };

  const tell = (event: RecorderEvent) =>
    listeners.forEach((listener) => guarded(() => listener(event)));

  /** Listeners to "points" see the new state, and listeners to "stopped" the flight that it ends. */
  const publish = async () => {
    if (!active) return;
    const news = active.takeNews();
    const view = active.view();
    const stopped = news.some((event) => event.type === "stopped");
    if (stopped || !view) news.forEach(tell);
    if (!shallow(view, recording.getState())) guarded(() => setState(view, true));
    if (!view) {
      active = null;
      await sensors.stop();
    } else if (!stopped) news.forEach(tell);
  };

  // Deliveries that arrive during a write share the next one, so slow storage builds no backlog.
  const waiting: (readonly Fix[])[] = [];
  const update = async () => {
    const fixes = waiting.splice(0).flat();
    if (fixes.length > 0) {
      // The system goes on delivering if the app died between ending a flight and its tracking.
      if (!active) return sensors.stop();
      guarded(() => active?.take(fixes));
    }
    await active?.save();
    await publish();
  };

  const end = async () => {
    try {
      await active?.end();
    } finally {
      await publish();
    }
  };

  const start: Recorder["start"] = async ({ balloon, passengers }) => {
    const current = recording.getState();
    if (current && current.phase !== "watching") return current.flightId;
    await end();
    const flight = {
      ...blankFlight(needs.newId(), "recording", Math.round(clock.now())),
      balloonId: balloon?.id ?? null,
      balloonName: balloon?.name ?? "",
      balloonRegistration: balloon?.registration ?? "",
      passengers,
    };
    const outing = newOuting(flight.id, flight.startedAt);
    try {
      await sensors.start();
      await insertRecording(database, flight, outing);
    } catch (error) {
      await sensors.stop();
      throw error;
    }
    active = createActiveFlight(needs, sensors, outing);
    await publish();
    return flight.id;
  };

  await update();
  if (active) sensors.resume();

  return {
    recording,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start: (plan) => enqueue(() => start(plan)),
    deliver: (fixes) => {
      waiting.push(fixes);
      return enqueue(update);
    },
    tick: () => enqueue(update),
    keepRecording: () =>
      enqueue(() => {
        active?.keep();
        return update();
      }),
    stop: () => enqueue(end),
  };
};
