import type { Recording } from '@sitecairn/capture-core';
import { Watch } from 'lucide-react';
import moment from 'moment';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { ConditionSwitch } from '../controls/controls';
import { pendingRecordings, startWatchRecording } from '../watch/watch';
import { conditions } from '../world/conditions';
import { signal } from '../world/signals';
import { Card } from './Card';
import { useListing } from './useListing';
import { useTicking } from './useTicking';

export function WatchCard(): ReactElement {
  const [take, setTake] = useState<{ recording: Promise<Recording>; startedAt: number } | null>(
    null,
  );
  const connected = useStore(conditions, ({ watchConnected }) => watchConnected);
  const pending = useListing(pendingRecordings, 'watchChanged');
  const elapsed = useTicking(() =>
    moment.utc(take ? Date.now() - take.startedAt : 0).format('m:ss'),
  );

  function record(): void {
    const recording = startWatchRecording();
    setTake({ recording, startedAt: Date.now() });
    recording
      .then(({ ended }) => ended)
      .catch((error) => signal('announce', `The watch could not record. ${error}`))
      .finally(() => setTake(null));
  }

  return (
    <Card icon={Watch} title="Watch">
      <div className="watch-face">
        <div>
          <span role="timer">{elapsed}</span>
          <span>{connected ? 'Connected' : 'Disconnected'}</span>
          <span>{pending.length} pending</span>
        </div>
        <button
          type="button"
          className={take ? 'recording' : undefined}
          aria-label={take ? 'Stop on the watch' : 'Record on the watch'}
          onClick={take ? () => take.recording.then(({ stop }) => stop()) : record}
        />
      </div>
      <ConditionSwitch name="watchConnected" label="Connected to the phone" />
    </Card>
  );
}
