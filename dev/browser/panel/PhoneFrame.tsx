import { BatteryFull, Plane, Signal, Wifi } from 'lucide-react';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { clock } from '../world/clock';
import { conditions } from '../world/conditions';
import { useTicking } from './useTicking';

/** The app has a window of its own in here, so its size, its dialogs and a force-quit are real. */
export function PhoneFrame(): ReactElement {
  const time = useTicking(() => moment(clock.now()).format('HH:mm · D MMM'));
  const Connection = useStore(conditions, ({ airplaneMode, wifi }) =>
    airplaneMode ? Plane : wifi ? Wifi : Signal,
  );
  return (
    <section className="phone" aria-label="Phone frame">
      <div className="status-bar" aria-hidden>
        <span>{time}</span>
        <Connection size={15} />
        <BatteryFull size={19} />
      </div>
      <iframe title="Sitecairn on a phone" src="/phone" />
    </section>
  );
}
