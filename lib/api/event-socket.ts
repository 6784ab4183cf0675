/** The part of the standard `WebSocket` that the app uses. */
export interface EventSocket {
  addEventListener(
    type: 'open' | 'message' | 'error' | 'close',
    listener: (event: { code?: number }) => void,
  ): void;
  send(message: string): void;
  close(): void;
}

export interface SyncEventHandlers {
  /** The server has rows to pull. It also says so once when it accepts the token. */
  onPull(): void;
  onClose(isTokenRefused: boolean): void;
}

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Authenticates `socket`. Returns a function that closes it, after which no handler is called. */
export function listenToSyncEvents(
  socket: EventSocket,
  token: string | undefined,
  handlers: SyncEventHandlers,
): () => void {
  let isListening = true;
  socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
  socket.addEventListener('message', () => {
    if (isListening) handlers.onPull();
  });
  // A `close` event follows every `error` event.
  socket.addEventListener('error', () => undefined);
  socket.addEventListener('close', ({ code }) => {
    if (isListening) handlers.onClose(code === TOKEN_REFUSED_CLOSE_CODE);
  });
  return () => {
    isListening = false;
    socket.close();
  };
}
