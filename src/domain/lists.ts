export function idsOf(items: readonly { id: string }[]): string[] {
  return items.map(({ id }) => id);
}

export function sumOf<Field extends string>(
  items: readonly Record<NoInfer<Field>, number>[],
  field: Field,
): number {
  return items.reduce((sum, item) => sum + item[field], 0);
}
