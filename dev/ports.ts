export const DEFAULT_API_PORT = 8080;

export interface DevPorts {
  api: number;
  app: number;
  smtp: number;
  /** The mail sink's HTTP API. */
  inbox: number;
}

/** The ports of one dev environment are consecutive, so the app finds its server from its own address. */
export function getDevPorts(apiPort: number): DevPorts {
  return { api: apiPort, app: apiPort + 1, smtp: apiPort + 2, inbox: apiPort + 3 };
}

/** The address of `service` in the dev environment that serves the app at `appUrl`. */
export function getDevUrl(appUrl: string, service: keyof DevPorts): string {
  const { hostname, port } = new URL(appUrl);
  return `http://${hostname}:${getDevPorts(Number(port) - 1)[service]}`;
}
