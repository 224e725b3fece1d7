import type { CaptureType } from '@sitecairn/contracts';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import type { PermissionName } from '../../services';

const NEEDS: Record<CaptureType, PermissionName[]> = {
  photo: ['camera', 'location'],
  video: ['camera', 'microphone', 'location'],
  audio: ['microphone', 'location'],
};

interface CaptureAccess {
  hasCamera: boolean;
  hasMicrophone: boolean;
  /** Nothing stands between this mode and its shutter. Location never does. */
  mayCapture: boolean;
  /** What this mode would use, and may not. */
  denied: PermissionName[];
}

/** Asks for what the mode needs, again on each return to the screen, and follows the position meanwhile. */
export function useCaptureAccess(mode: CaptureType, inUse: boolean): CaptureAccess {
  const { core, permissions } = useApp();
  const answers = useStore(permissions);
  const { location } = answers;

  useEffect(() => {
    if (inUse) void permissions.require(NEEDS[mode]);
  }, [inUse, mode, permissions]);

  useEffect(() => {
    if (location === 'denied') core.location.forget();
    return inUse && location === 'granted' ? core.location.follow() : undefined;
  }, [core, inUse, location]);

  const hasCamera = answers.camera === 'granted';
  const hasMicrophone = answers.microphone === 'granted';
  const allowed = {
    photo: hasCamera,
    // Video may be silent, but only once the user has chosen that.
    video: hasCamera && answers.microphone !== undefined,
    audio: hasMicrophone,
  };
  return {
    hasCamera,
    hasMicrophone,
    mayCapture: allowed[mode],
    denied: NEEDS[mode].filter((name) => answers[name] === 'denied'),
  };
}
