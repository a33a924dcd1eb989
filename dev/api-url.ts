/** The dev server listens on the host that serves the app, one port below it. */
export function getDevApiUrl(appHost: string): string {
  const { hostname, port } = new URL(`http://${appHost}`);
  return `http://${hostname}:${Number(port) - 1}`;
}
