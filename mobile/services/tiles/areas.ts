import { Refusal } from "@crownline/core/formats/refusal";
import { estimateBytes, sizeProblem } from "@crownline/core/map/areaSize";
import { countTiles, type Coverage, coveredBy, tilesOf } from "@crownline/core/map/tileGrid";
import { tileAddress } from "@crownline/core/map/tileServer";
import type { OfflineArea } from "@crownline/core/records/offlineArea";
import { createStore } from "zustand/vanilla";
import type { Watchable } from "../../types/system";
import type { Foundation } from "../foundation";
import { createQueue } from "../queue";
import {
  addOfflineArea,
  changeOfflineArea,
  deleteOfflineArea,
  listOfflineAreas,
} from "../storage/offlineAreas";
import { type ConfigStore, downloadProblem } from "./config";
import { downloadTiles, takeStock, type Tally } from "./download";
import { eachTile } from "./eachTile";
import { createPoliteFetcher, type Waiting } from "./politeFetcher";

export type Progress = Tally & { areaId: string; waiting: Waiting };

/** Newest first. Areas download one at a time, oldest first. */
export type OfflineAreas = Watchable<readonly OfflineArea[]> & {
  /** Of the area being downloaded. It changes with every tile. */
  progress: Watchable<Progress | null>;
  /** The phone's free space, less what unfinished downloads will take. */
  spareBytes(): Promise<number>;
  /** Ends once the download is queued, or with a `Refusal`. */
  add(plan: Coverage & { name: string }): Promise<void>;
  resume(id: string): Promise<void>;
  /** Keeps the tiles fetched so far. */
  cancel(id: string): Promise<void>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Holds downloads while `work` replaces the table, then matches areas and tiles to each other. */
  whileReplacing(work: () => Promise<unknown>): Promise<void>;
};

export type AreaNeeds = Pick<
  Foundation,
  "database" | "tilePorts" | "online" | "inFront" | "clock" | "newId" | "crashReports"
>;

const outcome = (problem: OfflineArea["problem"]) =>
  ({ status: problem ? "failed" : "ready", problem }) as const;

export const openAreas = async (needs: AreaNeeds, config: ConfigStore): Promise<OfflineAreas> => {
  const { database, online, inFront, clock, newId, crashReports } = needs;
  const { source, store } = needs.tilePorts;
  const stored: readonly OfflineArea[] = await listOfflineAreas(database);
  const { setState, ...areas } = createStore(() => stored);
  const progress = createStore<Progress | null>(() => null);
  const enqueue = createQueue();
  let running: { stop: AbortController; ended: Promise<void> } | null = null;

  const publish = async () => setState(await listOfflineAreas(database), true);
  const change = (id: string, fields: Partial<OfflineArea>) =>
    changeOfflineArea(database, id, fields).then(publish);
  const find = (id: string) => areas.getState().find((area) => area.id === id);
  const queued = () => areas.getState().filter(({ status }) => status === "downloading");
  const report = (error: unknown) => crashReports.report(error, "storage");

  const download = async (area: OfflineArea, signal: AbortSignal) => {
    const { tally, lacking } = await takeStock(store, area);
    const server = config.getState();
    if (!server?.downloadable) return change(area.id, { ...tally, ...outcome("refused") });
    progress.setState({ ...tally, areaId: area.id, waiting: null }, true);
    const onWaiting = (waiting: Waiting) => progress.setState({ waiting });
    const fetchPolitely = createPoliteFetcher({ source, online, signal, onWaiting });
    const problem = await downloadTiles(lacking, {
      store,
      signal,
      hasOthers: tally.storedCount > 0,
      fetchTile: (tile) => fetchPolitely(tileAddress(server.tileUrl, tile)),
      onStored: (bytes) => {
        tally.storedCount += 1;
        tally.bytes += bytes;
        progress.setState(tally);
      },
    });
    // Whoever stopped the download decides what becomes of the area.
    await change(area.id, problem === "cancelled" ? tally : { ...tally, ...outcome(problem) });
  };

  const startDownloads = () => {
    if (running || queued().length === 0) return;
    const stop = new AbortController();
    const downloadAll = async () => {
      try {
        for (let area; !stop.signal.aborted && (area = queued().pop());) {
          await download(area, stop.signal);
        }
      } catch (error) {
        report(error);
        // The database cannot take the news, but the pilot must not be left waiting.
        const halted = queued();
        setState(
          (all) =>
            all.map((area) => (halted.includes(area) ? { ...area, ...outcome("noSpace") } : area)),
          true,
        );
      } finally {
        running = null;
        progress.setState(null, true);
      }
    };
    running = { stop, ended: downloadAll() };
  };

  const stopDownloads = async () => {
    running?.stop.abort();
    await running?.ended;
  };

  /** Commands run one at a time, and downloads carry on after each. */
  const command = (work: () => Promise<void>) => enqueue(() => work().finally(startDownloads));

  const spareBytes = async () => {
    const live = progress.getState();
    const toCome = queued().reduce(
      (count, area) =>
        count + area.tileCount - (live?.areaId === area.id ? live : area).storedCount,
      0,
    );
    return (await store.freeBytes()) - estimateBytes(toCome);
  };

  const checkDownload = async (tileCount: number) => {
    const problem =
      downloadProblem(config.getState()) ?? sizeProblem(tileCount, await spareBytes());
    if (problem) throw new Refusal(problem);
  };

  const removeTiles = (area: OfflineArea, kept: readonly OfflineArea[]) => {
    const isNeeded = coveredBy(kept);
    return eachTile(
      tilesOf(area).filter((tile) => !isNeeded(tile)),
      (tile) => store.remove(tile),
    );
  };

  const recount = async (area: OfflineArea) => {
    const { tally, lacking } = await takeStock(store, area);
    await change(area.id, { ...tally, ...outcome(lacking.length > 0 ? "missing" : null) });
  };

  /** The system's own backup brings the database to a new phone, but not the tiles. */
  const spotCheck = async () => {
    for (const area of areas.getState().filter(({ status }) => status === "ready")) {
      const [west, , , north] = area.bounds;
      const { lacking } = await takeStock(store, { ...area, bounds: [west, north, west, north] });
      if (lacking.length > 0) await recount(area);
    }
  };

  // A start without a screen is for a flight in progress, which needs the signal and the battery.
  const startOnceInFront = () => {
    if (!inFront.getState()) return;
    unsubscribe();
    command(spotCheck).catch(report);
  };
  const unsubscribe = inFront.subscribe(startOnceInFront);
  startOnceInFront();
  // A download moves to a new tile address at once, since the old one may be gone.
  config.subscribe(() => running && command(stopDownloads));

  return {
    ...areas,
    progress,
    spareBytes,
    add: (plan) =>
      command(async () => {
        const tileCount = countTiles(plan);
        await checkDownload(tileCount);
        await addOfflineArea(database, {
          ...plan,
          id: newId(),
          tileCount,
          storedCount: 0,
          bytes: 0,
          status: "downloading",
          problem: null,
          createdAt: clock.now(),
        });
        await publish();
      }),
    resume: (id) =>
      command(async () => {
        const area = find(id);
        if (area?.status !== "failed") return;
        await checkDownload(area.tileCount - area.storedCount);
        await change(id, { status: "downloading", problem: null });
      }),
    cancel: (id) =>
      command(async () => {
        await stopDownloads();
        if (find(id)?.status === "downloading") await change(id, outcome("cancelled"));
      }),
    rename: (id, name) => change(id, { name }),
    remove: (id) =>
      command(async () => {
        const area = find(id);
        if (!area) return;
        await stopDownloads();
        // Should the app be closed halfway, the area is still listed, and not as ready.
        // A disk too full to note that must not stop the deleting.
        await change(id, outcome("missing")).catch(() => undefined);
        const others = areas.getState().filter((other) => other.id !== id);
        await removeTiles(area, others);
        await deleteOfflineArea(database, id);
        await publish();
      }),
    whileReplacing: (work) =>
      command(async () => {
        const replaced = areas.getState();
        await stopDownloads();
        await work();
        await publish();
        for (const area of areas.getState()) await recount(area);
        for (const area of replaced) await removeTiles(area, areas.getState());
      }),
  };
};
