const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/heic', 'heic'],
  ['image/png', 'png'],
  ['video/mp4', 'mp4'],
  ['video/quicktime', 'mov'],
  ['video/webm', 'webm'],
  ['audio/aac', 'aac'],
  ['audio/mp4', 'm4a'],
  ['audio/wav', 'wav'],
  ['audio/webm', 'weba'],
]);

/** True for types that a browser plays or draws and never runs. */
export function isKnownMediaType(mimeType: string): boolean {
  return EXTENSIONS.has(mimeType.toLowerCase());
}

/** Comes from a fixed list, so a record cannot choose a file ending such as `.exe`. */
export function extensionFor(mimeType: string): string {
  return EXTENSIONS.get(mimeType.toLowerCase()) ?? 'bin';
}

export function mimeTypeFor(extension: string): string | null {
  return [...EXTENSIONS].find(([, known]) => known === extension.toLowerCase())?.[0] ?? null;
}
