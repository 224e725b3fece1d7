// Web Locks that say what is true of the running app. Workers can see them, and they die with it.

export const APP_RUNNING = 'app-running';
export const RADIO_OFF = 'radio-off';

export async function isHeld(lock: string): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === lock);
}
