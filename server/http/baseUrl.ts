import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';

/** All that `baseUrlOf` reads, apart from Host. */
export const PROXY_HEADERS = [
  'forwarded',
  ...['for', 'host', 'port', 'prefix', 'proto'].map(field => `x-forwarded-${field}`),
];

const HOST = /^(?<name>[\w.-]+|\[[\da-f:.]+\])(?::(?<port>\d{1,5}))?$/i;
const UNUSUAL_PORT = /^(?!80$|443$)\d{1,5}$/;
const PATH_PREFIX = /^(\/[\w.~%-]+)*/;
const LOCAL_NAME = /^[^.]+$|\.(localhost|local|lan|home|home\.arpa|internal)$/i;
const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const SCHEME_BY_PORT: Record<number, string> = {
  80: 'http',
  8080: 'http',
  443: 'https',
  8443: 'https',
};

/** What the proxy nearest the client reported. Each later one adds to the end of a list. */
function forwarded(headers: IncomingHttpHeaders, field: string): string | undefined {
  const firstOf = (header: string): string => String(headers[header] ?? '').replace(/,.*/, '');
  const parameter = new RegExp(`(?:^|;)\\s*${field}="?([^";]+)`, 'i');
  return (firstOf(`x-forwarded-${field}`) || parameter.exec(firstOf('forwarded'))?.[1])?.trim();
}

function isLocal(hostName: string): boolean {
  const address = hostName.replace(/[[\]]/g, '');
  return ipaddr.isValid(address)
    ? LOCAL_RANGES.includes(ipaddr.process(address).range())
    : LOCAL_NAME.test(hostName);
}

/** A release of the app speaks only https, so http is for what looks like development. */
function likelyScheme(hostName: string, port: number, ownPort?: number): string {
  if (port === ownPort) {
    return 'http';
  }
  return SCHEME_BY_PORT[port] ?? (isLocal(hostName) ? 'http' : 'https');
}

/** The address at which the client reached this server, or nothing if its host is malformed. */
export function baseUrlOf({ headers, socket }: IncomingMessage): string | undefined {
  const host = HOST.exec(forwarded(headers, 'host') ?? headers.host ?? '')?.groups;
  if (!host?.name) {
    return undefined;
  }
  // An inner proxy often overwrites the client's scheme and port with those of its own plain hop.
  const isChain = String(headers['x-forwarded-for']).includes(',');
  const reportedScheme = forwarded(headers, 'proto')?.toLowerCase();
  const reportedPort = isChain ? undefined : forwarded(headers, 'port')?.match(UNUSUAL_PORT)?.[0];

  const port = host.port ?? reportedPort;
  const scheme =
    reportedScheme === 'https' || (reportedScheme === 'http' && !isChain)
      ? reportedScheme
      : likelyScheme(host.name, Number(port), socket.localPort);
  const prefix = forwarded(headers, 'prefix')?.match(PATH_PREFIX)?.[0] ?? '';
  return `${scheme}://${host.name}${port ? `:${port}` : ''}${prefix}`;
}
