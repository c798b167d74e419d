export type LiveSocket = { send(text: string): void; close(): void };

export type OpenSocket = (
  url: string,
  events: { onOpen(): void; onMessage(text: string): void; onClose(): void },
) => LiveSocket;
