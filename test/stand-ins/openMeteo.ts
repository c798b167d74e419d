import { openMeteoReply } from "@crownline/dev/forecast/openMeteoStandIn";
import type { Clock } from "@crownline/server/clock";
import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

type Answer = (response: ServerResponse, soundReply: string) => void;

const answerSoundly: Answer = (response, soundReply) => response.end(soundReply);

/** Made-up weather on loopback, with a record of what was asked and a way to misbehave. */
export const startOpenMeteoStandIn = async (clock: Clock = Date) => {
  const calls: URLSearchParams[] = [];
  let answer = answerSoundly;
  const server = createServer((request, response) => {
    const query = new URLSearchParams(request.url?.split("?")[1]);
    calls.push(query);
    answer(response, JSON.stringify(openMeteoReply(query, clock.now())));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/forecast`,
    calls,
    placesAsked: () => calls.flatMap((query) => query.get("latitude")?.split(",")).length,
    answerWith: (next = answerSoundly) => void (answer = next),
    /** Resolves, once the next call has come, to a function that lets it be answered. */
    holdNextCall: () =>
      new Promise<() => void>((held) => {
        answer = (response, soundReply) => {
          answer = answerSoundly;
          held(() => response.end(soundReply));
        };
      }),
    close: () => server.close().closeAllConnections(),
  };
};
