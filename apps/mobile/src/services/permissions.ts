export type PermissionName = 'camera' | 'microphone' | 'location';
export type PermissionStatus = 'granted' | 'denied' | 'unasked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's question where the system still allows it. Ask for one at a time. */
  request(name: PermissionName): Promise<PermissionStatus>;
  /** The app leaves the foreground, and comes back when the user is done. */
  openSettings(): Promise<void>;
}
