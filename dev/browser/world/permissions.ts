import type { PermissionStatus } from '@sitecairn/mobile';
import { conditions, type Permission } from './conditions';

export const PERMISSION_LABELS: Record<Permission, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  location: 'Location',
  photos: 'Add to photos',
};

export const PERMISSIONS = Object.keys(PERMISSION_LABELS) as Permission[];

/** The system's question, which this phone's user always answers with yes. */
export function askFor(name: Permission): PermissionStatus {
  if (conditions.getState()[name] === 'unasked') conditions.setState({ [name]: 'granted' });
  return conditions.getState()[name];
}
