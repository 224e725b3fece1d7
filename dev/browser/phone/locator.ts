import type { Locator } from '@sitecairn/capture-core';
import { clock } from '../world/clock';
import { conditions } from '../world/conditions';

const SITE = { lat: 53.4239, lon: -3.0021 };
const ACCURACY_M = { good: 4, weak: 65 };
const METRES_A_DEGREE = 111_000;

export const locator: Locator = {
  watch(onFix) {
    function measure(): void {
      const { gps, location } = conditions.getState();
      if (gps === 'none' || location !== 'granted') return;
      const accuracyM = ACCURACY_M[gps];
      const near = (degrees: number): number =>
        Number((degrees + ((Math.random() - 0.5) * accuracyM) / METRES_A_DEGREE).toFixed(7));
      onFix({ lat: near(SITE.lat), lon: near(SITE.lon), accuracyM, measuredAt: clock.now() });
    }
    measure();
    const timer = setInterval(measure, 1000);
    return () => clearInterval(timer);
  },
};
