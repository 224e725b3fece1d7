import { createDiskSpace, type DiskSpace } from './intake/disk-space';
import { createLocation, type LocationKeeper } from './intake/location';
import type { NetworkStatus, Ports, WatchStatus } from './ports';
import { createLive, type Live } from './support/live';
import type { Scope } from './support/scope';
import { coalesced } from './support/turns';
import { createFilingLog, type FilingLog } from './watch/filing-log';

/** The ports, and what is true of the phone whoever is signed in. */
export interface Phone extends Ports {
  connection: Live<NetworkStatus>;
  foreground: Live<boolean>;
  /** `null` until the link has answered. */
  watchStatus: Live<WatchStatus | null>;
  location: LocationKeeper;
  diskSpace: DiskSpace;
  filingLog: FilingLog;
}

export function connectPhone(ports: Ports, scope: Scope): Phone {
  const connection = createLive<NetworkStatus>({ online: false, wifi: false });
  const foreground = createLive(true);
  const watchStatus = createLive<WatchStatus | null>(null);
  const diskSpace = createDiskSpace(ports.files);
  const { files, records } = diskSpace.protect(ports);

  const checkWatch = coalesced(async () => watchStatus.set(await ports.watchLink.status()));

  scope.own(ports.network.watch((status) => connection.set({ ...status })));
  scope.own(ports.watchLink.watch(() => scope.run(checkWatch)));
  scope.own(
    ports.activity.watchForeground((onScreen) => {
      foreground.set(onScreen);
      if (!onScreen) return;
      scope.run(checkWatch);
      scope.run(diskSpace.check);
    }),
  );

  return {
    ...ports,
    files,
    records,
    connection,
    foreground,
    watchStatus,
    diskSpace,
    location: createLocation(ports, scope),
    filingLog: createFilingLog(records, ports.clock),
  };
}
