import { SECOND_MS } from "@crownline/core/time";
import { setTimeout as sleep } from "node:timers/promises";
import { Client, type ClientConfig } from "pg";

const CHECK_INTERVAL_MS = SECOND_MS;

type Handlers = { onPayload(payload: string): void; onReconnect(): void };

/** Listens to a channel, reconnecting for as long as it takes. Resolves to a function that stops. */
export const listenTo = async (
  config: ClientConfig,
  channel: string,
  { onPayload, onReconnect }: Handlers,
): Promise<() => Promise<void>> => {
  const connect = async (): Promise<Client> => {
    const client = new Client(config)
      .on("notification", ({ payload = "" }) => onPayload(payload))
      .on("error", () => undefined);
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  };

  let client = await connect();
  const stopping = new AbortController();

  // Asking finds a connection that has gone silent as well as one that has closed.
  const mendIfBroken = () =>
    client.query("select").catch(async () => {
      await client.end();
      client = await connect();
      onReconnect();
    });

  const watching = (async () => {
    while (!stopping.signal.aborted) {
      await sleep(CHECK_INTERVAL_MS, undefined, { signal: stopping.signal })
        .then(mendIfBroken)
        .catch(() => undefined);
    }
    await client.end();
  })();

  return () => {
    stopping.abort();
    return watching;
  };
};
