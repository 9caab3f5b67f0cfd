const DEV_API_PORT = 8000;

/** The dev API runs on the same computer as the bundler at `bundlerHost` (`hostname:port`). */
export function getDevApiUrl(bundlerHost: string): string {
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEV_API_PORT}`;
}
