/** The server's end of a WebSocket. */
export interface ServerSocket {
  send(message: string): void;
  close(code: number): void;
}

export const CLOSE_CODES = { goingAway: 1001, tokenRefused: 4401 };

/** The authenticated sockets of `/sync/events`. */
export class EventHub {
  private readonly subscribers = new Map<ServerSocket, { token: string; userId: string }>();

  add(socket: ServerSocket, token: string, userId: string): void {
    this.subscribers.set(socket, { token, userId });
    sendPullEvent(socket);
  }

  remove(socket: ServerSocket): void {
    this.subscribers.delete(socket);
  }

  notifyUser(userId: string): void {
    for (const [socket, subscriber] of this.subscribers) {
      if (subscriber.userId === userId) sendPullEvent(socket);
    }
  }

  /** Closes the sockets of `token`, or all of them. */
  closeSockets(code: number, token?: string): void {
    for (const [socket, subscriber] of this.subscribers) {
      if (token !== undefined && subscriber.token !== token) continue;
      this.remove(socket);
      socket.close(code);
    }
  }
}

function sendPullEvent(socket: ServerSocket): void {
  socket.send(JSON.stringify({ type: 'pull' }));
}
