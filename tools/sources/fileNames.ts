import path from 'node:path';

// What systems and editors leave in a folder by themselves.
const LITTER = /^(\.|~\$|#.*#$)|~$|^(thumbs\.db|ehthumbs\.db|desktop\.ini|__macosx|icon\r)$/i;
// "24.old", "24 copy 2", "24 — копия", "24 (1)".
const COPY = /[\s._(](bak|backup|old|orig|copy|копия)(?!\p{L})|\(\d+\)$/iu;

export function isLitter(name: string): boolean {
  return LITTER.test(name);
}

export function stemOf(name: string): string {
  return path.parse(name).name;
}

export function isYaml(name: string): boolean {
  return /\.ya?ml$/i.test(name) && !COPY.test(stemOf(name));
}

export function isPng(name: string): boolean {
  return /\.png$/i.test(name);
}

/** 6 before 6.1 before 13, 20.9 before 20.11, and words after numbers. */
export function inNumericOrder(a: string, b: string): number {
  return stemOf(a).localeCompare(stemOf(b), 'en', { numeric: true });
}
