/** As 1.7 has, and 7 has not. */
export function hasSection(number: string): boolean {
  return number.includes('.');
}

/** 8 after 7, and 1.8 after 1.7. */
export function nextNumber(number = '0'): string {
  return number.replace(/\d+$/, last => String(Number(last) + 1));
}

/** Whether a number goes on from the one before, opens the next section or starts afresh. */
export function follows(previous: string | undefined, number: string): boolean {
  const nextSection = `${parseInt(previous ?? '0', 10) + 1}.1`;
  return [nextNumber(previous), nextSection, '1', '1.1'].includes(number);
}
