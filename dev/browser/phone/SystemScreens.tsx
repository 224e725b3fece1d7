import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Mark, PermissionSwitches } from '../controls/controls';
import { cover } from './activity';
import './system-screens.css';

const QUIT_CAUSES = {
  forced: 'Sitecairn was force-quit.',
  replaced: 'Sitecairn was opened in another tab.',
};

export type QuitCause = keyof typeof QUIT_CAUSES;

export function HomeScreen({ cause, onOpen }: { cause: QuitCause; onOpen(): void }): ReactElement {
  return (
    <main className="system-screen home-screen">
      <Mark size={88} />
      <p>{QUIT_CAUSES[cause]}</p>
      <Button primary onClick={onOpen}>
        Open Sitecairn
      </Button>
    </main>
  );
}

/** The app's page in the phone's own settings. */
export function SystemSettings(): ReactElement | null {
  if (useStore(cover) !== 'settings') return null;
  return (
    <div role="dialog" aria-modal aria-label="System settings" className="system-screen">
      <h1>System settings</h1>
      <p>Allow Sitecairn to use:</p>
      <div className="card">
        <PermissionSwitches />
      </div>
      <Button primary onClick={() => cover.setState(null)}>
        Back to Sitecairn
      </Button>
    </div>
  );
}
