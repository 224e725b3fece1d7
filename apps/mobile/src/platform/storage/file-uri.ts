const SCHEME = 'file://';

export function fileUriOf(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(SCHEME);
}

/** react-native-fs takes addresses too, but does not decode them. */
export function pathOfFileUri(uri: string): string {
  return decodeURIComponent(uri.slice(SCHEME.length));
}
