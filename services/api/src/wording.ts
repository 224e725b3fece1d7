/** "1 photo", "1,200 photos". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a, b and c". */
export function listed(items: string[]): string {
  return new Intl.ListFormat('en-GB').format(items);
}
