import { CreditCard, RadioTower, ShieldCheck, Smartphone } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ConditionChoice, ConditionSwitch, PermissionSwitches } from '../controls/controls';
import { command } from '../host';
import { conditions } from '../world/conditions';
import { APP_RUNNING, isHeld } from '../world/locks';
import { signal } from '../world/signals';
import { Card } from './Card';

const APP_EVENTS = {
  incomingCall: 'A call came in. It ends a running recording.',
  forceQuit: 'The app was force-quit.',
  addLargeVideo: 'Making a 200 MB video…',
};

async function tellApp(event: keyof typeof APP_EVENTS): Promise<void> {
  if (!(await isHeld(APP_RUNNING)))
    return signal('announce', 'Open the app in this browser first.');
  signal('announce', APP_EVENTS[event]);
  signal(event);
}

export function NetworkCard(): ReactElement {
  return (
    <Card icon={RadioTower} title="Network">
      <ConditionSwitch name="airplaneMode" label="Airplane mode" />
      <ConditionSwitch name="wifi" label="Wi-Fi" hint="else mobile data" />
      <ConditionSwitch name="slowLink" label="Slow link" hint="1 Mbit/s" />
      <ConditionSwitch name="flakyLink" label="Flaky link" hint="1 in 4 requests fails" />
    </Card>
  );
}

export function PhoneCard(): ReactElement {
  const hasNoFix = useStore(conditions, ({ gps }) => gps === 'none');
  return (
    <Card icon={Smartphone} title="Phone">
      <div className="buttons">
        <Button onClick={() => tellApp('incomingCall')}>Incoming call</Button>
        <Button onClick={() => tellApp('forceQuit')}>Force-quit</Button>
        <Button onClick={() => tellApp('addLargeVideo')}>Add a 200 MB video</Button>
        <Button onClick={() => command('passThirtyDays')}>30 days pass</Button>
      </div>
      <ConditionChoice
        name="gps"
        label="GPS quality"
        options={{ good: 'Good', weak: 'Weak', none: 'No fix' }}
      />
      {hasNoFix && <small>The app keeps its last fix for two minutes.</small>}
    </Card>
  );
}

export function PermissionsCard(): ReactElement {
  return (
    <Card icon={ShieldCheck} title="Permissions">
      <PermissionSwitches />
    </Card>
  );
}

export function StoreCard(): ReactElement {
  return (
    <Card icon={CreditCard} title="Store and backup">
      <ConditionSwitch name="storeAvailable" label="Available in this region" />
      <small>The Subscription screen asks as it opens.</small>
      <ConditionChoice
        name="purchaseOutcome"
        label="A purchase is"
        options={{
          purchased: 'Paid',
          pending: 'Pending',
          cancelled: 'Cancelled',
          failed: 'Failed',
        }}
      />
      <div className="buttons">
        <Button onClick={() => command('lapseSubscription')}>Let the subscription lapse</Button>
        <Button onClick={() => command('nearlyFillStorage')}>Nearly fill the storage</Button>
      </div>
    </Card>
  );
}
