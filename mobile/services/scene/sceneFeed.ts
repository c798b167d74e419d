import type { Position, TrackPoint } from "@crownline/core/flight/track";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "../../types/system";
import type { Foundation } from "../foundation";
import type { LiveLink } from "../live/types";
import type { Recorder } from "../recorder/types";
import { loadPoints } from "../storage/trackPoints";
import { createSceneBuilder, emptyScene, type Scene } from "./scene";

type Sources = Pick<Foundation, "database" | "inFront" | "crashReports"> & {
  recorder: Pick<Recorder, "recording" | "subscribe">;
  live: Pick<LiveLink, "group">;
};

type SceneFeed = {
  scene: Watchable<Scene>;
  /** Reads the track so far and follows the flight, until the returned function is called. */
  connect(): () => void;
  aimAt(target: Position | null): void;
};

type Shown = {
  flightId: string;
  build: ReturnType<typeof createSceneBuilder>;
  unseen: TrackPoint[];
  loaded: boolean;
};

/** Keeps a scene up to date while the app is in front. Behind, it only collects the points. */
export const createSceneFeed = (sources: Sources, bandHeightM: number): SceneFeed => {
  const { recorder, live, database, inFront, crashReports } = sources;
  const flightUnderWay = () => {
    const recording = recorder.recording.getState();
    return recording?.phase === "watching" ? null : recording;
  };
  const scene = createStore(() => emptyScene(flightUnderWay()));
  let shown: Shown | null = null;
  let target: Position | null = null;
  let isDue = false;
  let isConnected = false;

  const show = (flightId: string): Shown => {
    const build = createSceneBuilder(bandHeightM);
    const flight: Shown = { flightId, build, unseen: [], loaded: false };
    void loadPoints(database, flightId)
      .then((stored) => (flight.unseen = stored.concat(flight.unseen)))
      .catch((error: unknown) => crashReports.report(error, "storage"))
      .finally(() => {
        flight.loaded = true;
        refresh();
      });
    return flight;
  };

  const publish = () => {
    isDue = false;
    if (!isConnected) return;
    const recording = flightUnderWay();
    if (!recording) {
      shown = null;
      return scene.setState(emptyScene(null), true);
    }
    if (shown?.flightId !== recording.flightId) shown = show(recording.flightId);
    if (!shown.loaded) return scene.setState({ recording });
    const points = shown.unseen.splice(0);
    scene.setState(shown.build({ recording, points, group: live.group.getState(), target }), true);
  };

  // One fix changes several sources in a row, and they make one scene.
  const refresh = () => {
    if (isDue || !inFront.getState()) return;
    isDue = true;
    queueMicrotask(publish);
  };

  return {
    scene,
    connect() {
      const subscriptions = [
        recorder.subscribe((event) => {
          if (event.type !== "points" || event.flightId !== shown?.flightId) return;
          for (const point of event.points) shown.unseen.push(point);
          refresh();
        }),
        recorder.recording.subscribe(refresh),
        live.group.subscribe(refresh),
        inFront.subscribe(refresh),
      ];
      isConnected = true;
      refresh();
      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        isConnected = false;
        shown = null;
      };
    },
    aimAt(position) {
      target = position;
      refresh();
    },
  };
};
