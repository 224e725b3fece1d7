// What the page and `npm run dev` tell each other.

/** Set on `window` before the page's scripts run. */
export interface PageSetup {
  serverUrl: string;
  /** How far the server's clock is ahead of real time. */
  clockOffsetMs: number;
}

export interface MailedCode {
  to: string;
  code: string;
  receivedAt: string;
}

export interface DeliveredFile {
  project: string;
  day: string;
  name: string;
  url: string;
}

export interface Deliveries {
  folder: string;
  count: number;
  /** The latest few, newest first. */
  files: DeliveredFile[];
}

export interface HostStatus {
  testLogin: string;
  clockOffsetMs: number;
  /** Newest first. */
  codes: MailedCode[];
  desktopOn: boolean;
  deliveries: Deliveries;
}

export type HostCommand =
  'startDesktop' | 'stopDesktop' | 'passThirtyDays' | 'lapseSubscription' | 'nearlyFillStorage';

export interface CommandOutcome {
  command: HostCommand;
  failure: string | null;
}

declare module 'vite/types/customEvent.d.ts' {
  interface CustomEventMap {
    'host:ask': undefined;
    'host:status': HostStatus;
    'host:command': HostCommand;
    'host:outcome': CommandOutcome;
  }
}
