export function mapValues<Source extends object, Mapped>(
  source: Source,
  map: (value: Source[keyof Source]) => Mapped,
): Record<keyof Source, Mapped> {
  const entries = Object.entries(source).map(([key, value]) => [key, map(value)]);
  return Object.fromEntries(entries) as Record<keyof Source, Mapped>;
}
