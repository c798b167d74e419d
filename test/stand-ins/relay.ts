import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline, Transform } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";

/** The ways in which a network goes wrong. */
export type Faults = {
  /** Holds back all that passes, in each direction. 0 ends it. */
  delay(ms: number): void;
  /** Cuts every open connection, once. */
  drop(): void;
  /** Cuts every open connection, and each new one. */
  refuse(on: boolean): void;
  /** Connections stay open, but nothing passes until it is turned off. */
  goSilent(on: boolean): void;
};

type Relay = Faults & { port: number; close(): Promise<void> };

/** A TCP relay on loopback, in front of a server or a database, that can be told to misbehave. */
export const startRelay = async (to: { host: string; port: number }, port = 0): Promise<Relay> => {
  const sockets = new Set<Socket>();
  let delayMs = 0;
  let refusing = false;
  let silenced: (() => void)[] | null = null;

  const carry = (from: Socket, onTo: Socket) => {
    sockets.add(from.setNoDelay().on("close", () => sockets.delete(from)));
    const faults = new Transform({
      async transform(chunk: Buffer, _encoding, done) {
        if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
        if (silenced) await new Promise<void>((resume) => silenced?.push(resume));
        done(null, chunk);
      },
    });
    pipeline(from, faults, onTo, (error) => error && [from, onTo].map((end) => end.destroy()));
  };

  const server = createServer({ allowHalfOpen: true }, (near) => {
    if (refusing) return void near.resetAndDestroy();
    const far = connect({ ...to, allowHalfOpen: true });
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  const drop = () => sockets.forEach((socket) => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    delay: (ms) => void (delayMs = ms),
    drop,
    refuse(on) {
      refusing = on;
      if (on) drop();
    },
    goSilent(on) {
      if (!on) silenced?.forEach((resume) => resume());
      silenced = on ? (silenced ?? []) : null;
    },
    async close() {
      drop();
      await new Promise((closed) => server.close(closed));
    },
  };
};
