import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import type { LocationFix, NetworkStatus, Release } from '@sitecairn/capture-core';
import { sensor } from '@sitecairn/test/doubles/native/camera';
import { location, measureByGps, measureByNetwork } from '@sitecairn/test/doubles/native/location';
import { isIos } from '@sitecairn/test/doubles/native/support';
import { setAppState, setLink, system } from '@sitecairn/test/doubles/native/system';
import { createAppActivity } from '../device/app-activity';
import { createClock } from '../device/clock';
import { readDeviceFacts } from '../device/device-facts';
import { createLocator } from '../device/locator';
import { createNetwork } from '../device/network';
import { createPermissions } from '../device/permissions';

const releases: Release[] = [];
beforeEach(() => void jest.useFakeTimers());
afterEach(() => releases.splice(0).forEach((release) => release()));

function reportsOf<Value>(watch: (listener: (value: Value) => void) => Release) {
  const reports: Value[] = [];
  releases.push(watch((value) => reports.push(value)));
  return reports;
}

describe('the clock', () => {
  it('runs each wait once, on time and in order', () => {
    const clock = createClock();
    const start = clock.uptime();
    const ranAt: number[] = [];
    const note = () => void ranAt.push(clock.uptime() - start);
    for (const delayMs of [3_600_000, 300, 0, 12_000]) clock.after(delayMs, note);
    clock.after(100, () => clock.after(50, note));
    jest.runAllTimers();
    expect(ranAt).toEqual([0, 150, 300, 12_000, 3_600_000]);
  });

  it('leaves no native timers behind for cancelled waits', () => {
    const clock = createClock();
    const run = jest.fn();
    for (let count = 0; count < 2000; count++) clock.after(60_000, run)();
    expect(system.nativeTimers.size).toBe(1);
    jest.advanceTimersByTime(5000);
    expect(system.nativeTimers.size).toBe(0);
    expect(run).not.toHaveBeenCalled();
  });

  it('honours a cancel from a wait that is due at the same time, and outlives one that throws', () => {
    const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const clock = createClock();
    const ran: string[] = [];
    clock.after(10, () => {
      cancel();
      throw new Error('Broken.');
    });
    const cancel = clock.after(10, () => ran.push('cancelled'));
    clock.after(20, () => ran.push('later'));
    jest.runAllTimers();
    expect(ran).toEqual(['later']);
    expect(logged).toHaveBeenCalledTimes(1);
  });

  it('keeps its uptime when the date is set back, and follows a change of time zone', () => {
    const clock = createClock();
    const before = clock.uptime();
    jest.setSystemTime(1000);
    system.utcOffsetMinutes = 345;
    expect([clock.now(), clock.uptime(), clock.utcOffsetMinutes()]).toEqual([1000, before, 345]);
  });
});

describe('app activity', () => {
  it('does not take an inactive app for one in the background', () => {
    const reports = reportsOf(createAppActivity().watchForeground);
    for (const state of ['inactive', 'active', 'inactive', 'background', 'active'] as const)
      setAppState(state);
    expect(reports).toEqual([true, false, true]);
  });

  it('stays awake until the last hold ends, however often another is released', () => {
    const { keepAwake } = createAppActivity();
    const [upload, recording] = [keepAwake(), keepAwake()];
    upload();
    upload();
    expect(system.keptAwake).toBe(true);
    recording();
    setAppState('background');
    expect(system.keptAwake).toBe(false);
  });

  it('asks again after the system has taken its allowance back', () => {
    releases.push(createAppActivity().keepAwake());
    setAppState('background');
    system.keptAwake = false;
    setAppState('active');
    expect(system.keptAwake).toBe(true);
  });
});

describe('the network', () => {
  const [OFFLINE, MOBILE, WIFI] = [
    { online: false, wifi: false },
    { online: true, wifi: false },
    { online: true, wifi: true },
  ];
  const settle = () => jest.advanceTimersByTimeAsync(120_000);

  async function watchNetwork() {
    const reports = reportsOf<NetworkStatus>(createNetwork().watch);
    await settle();
    return reports;
  }

  it('reports each new connection once, ignores signal changes, and calls no outside address', async () => {
    const fetch = jest.fn(() => new Promise<Response>(() => undefined));
    globalThis.fetch = fetch;
    const reports = await watchNetwork();
    setLink('cellular', { details: { cellularGeneration: '4g' } });
    setLink('cellular', { details: { cellularGeneration: '5g' } });
    setLink('wifi', { details: { ipAddress: '192.0.2.7', strength: 90 } });
    setLink('wifi', { details: { ipAddress: '192.0.2.7', strength: 20 } });
    setLink('wifi', { details: { ipAddress: '198.51.100.4' } });
    await settle();
    setLink('none');
    expect(reports).toEqual([OFFLINE, MOBILE, WIFI, WIFI, OFFLINE]);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('learns of a change that happened while the app was suspended', async () => {
    const reports = await watchNetwork();
    setAppState('background');
    setLink('wifi', { unannounced: true });
    setAppState('active');
    await settle();
    expect(reports).toEqual([OFFLINE, WIFI]);
  });

  if (!isIos) {
    it('reports a Wi-Fi again once its login page is passed, and uses a link of an unknown kind', async () => {
      setLink('wifi', { validated: false });
      const reports = await watchNetwork();
      setLink('wifi');
      setLink('unknown');
      expect(reports).toEqual([WIFI, WIFI, MOBILE]);
    });
  }
});

describe('the locator', () => {
  const accuraciesOf = (fixes: LocationFix[]) => fixes.map(({ accuracyM }) => accuracyM);
  const watchFixes = () => reportsOf<LocationFix>(createLocator(createClock()).watch);

  it('reports fixes from a phone that stands still, and asks for no permission', () => {
    const fixes = watchFixes();
    measureByGps(9);
    jest.advanceTimersByTime(1000);
    measureByGps(4);
    expect(accuraciesOf(fixes)).toEqual([9, 4]);
    expect(fixes[1]).toEqual({ lat: -33.86, lon: 151.21, accuracyM: 4, measuredAt: Date.now() });
    expect(location.asksForPermission).toBe(false);
  });

  it('serves watches that overlap, and stops the receiver after the last', () => {
    const { watch } = createLocator(createClock());
    const [first, second] = [reportsOf(watch), reportsOf(watch)];
    releases.shift()!();
    const third = reportsOf(watch);
    releases.shift()!();
    measureByGps(5);
    expect([first.length, second.length, third.length]).toEqual([0, 0, 1]);
    releases.shift()!();
    jest.advanceTimersByTime(120_000);
    expect(location.observing).toBeNull();
  });

  it(isIos ? 'wakes a watch that has gone silent' : 'lets GPS go on searching', () => {
    const fixes = watchFixes();
    jest.advanceTimersByTime(45_000);
    expect(location.startCount).toBe(isIos ? 3 : 1);
    measureByGps(5);
    expect(accuraciesOf(fixes)).toEqual([5]);
  });

  if (!isIos) {
    it('falls back on the network with an approximate permission, and returns to GPS', () => {
      location.approximateOnly = true;
      const fixes = watchFixes();
      measureByNetwork(2000);
      location.approximateOnly = false;
      jest.advanceTimersByTime(20_000);
      measureByGps(5);
      measureByNetwork(2000);
      expect(accuraciesOf(fixes)).toEqual([2000, 5]);
    });
  }
});

it('names the exact device and its system', () => {
  expect(readDeviceFacts()).toEqual(
    isIos
      ? { model: 'iPhone (iPhone19,2)', osVersion: 'iOS 26.1' }
      : { model: 'samsung SM-S931B', osVersion: 'Android 16' },
  );
});

it.each(['camera', 'microphone'] as const)(
  'knows a refused %s as denied, until it is allowed in Settings',
  async (name) => {
    const { check, request } = createPermissions();
    sensor.permissions[name] = 'not-determined';
    sensor.userAllows = false;
    expect([await check(name), await request(name), await check(name)]).toEqual([
      'unasked',
      'denied',
      'denied',
    ]);
    sensor.permissions[name] = 'authorized';
    expect([await check(name), await request(name)]).toEqual(['granted', 'granted']);
  },
);
