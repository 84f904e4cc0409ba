import { messageOf } from '../../server/command';
import type { Bank } from '../../src/domain/bank/schema';

/** Few, because nearly every link leads to the same site. */
const REQUESTS_AT_ONCE = 4;

interface Link {
  url: string;
  usedBy: string[];
}

interface Outcome {
  state: 'alive' | 'moved' | 'dead';
  detail: string;
}

export type CheckedLink = Link & Outcome;

/** Each address once, with all the places that use it. */
export function collectLinks({ lawDocs, provisions }: Bank): Link[] {
  const places = new Map<string, string[]>();
  const add = (url: string | null, place: string): void => {
    if (url) {
      places.set(url, [...(places.get(url) ?? []), place]);
    }
  };
  for (const { id, url, officialUrl } of lawDocs) {
    add(url, `document "${id}", url`);
    add(officialUrl, `document "${id}", officialUrl`);
  }
  for (const { id, url } of provisions) {
    add(url, `provision "${id}"`);
  }
  return Array.from(places, ([url, usedBy]) => ({ url, usedBy }));
}

async function request(url: string, timeoutMs: number): Promise<Outcome> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // GET, because many sites refuse HEAD.
    const response = await fetch(url, { signal });
    await response.body?.cancel();
    if (!response.ok) {
      const where = response.redirected ? ` at ${response.url}` : '';
      return { state: 'dead', detail: `status ${response.status}${where}` };
    }
    return { state: response.redirected ? 'moved' : 'alive', detail: `now at ${response.url}` };
  } catch (error) {
    const detail = signal.aborted
      ? `no answer in ${timeoutMs / 1000} s`
      : messageOf((error as Error).cause ?? error);
    return { state: 'dead', detail };
  }
}

export async function checkLinks(links: Link[], timeoutMs: number): Promise<CheckedLink[]> {
  const checked: CheckedLink[] = [];
  const queue = links.entries();
  const workThroughQueue = async (): Promise<void> => {
    for (const [index, link] of queue) {
      checked[index] = { ...link, ...(await request(link.url, timeoutMs)) };
    }
  };
  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, workThroughQueue));
  return checked;
}
