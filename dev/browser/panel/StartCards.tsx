import { Copy, Footprints, Mail } from 'lucide-react';
import moment from 'moment';
import type { ReactElement } from 'react';
import type { MailedCode } from '../../protocol';
import { signal } from '../world/signals';
import { Card } from './Card';

function Copyable({ text }: { text: string }): ReactElement {
  const copy = (): Promise<void> =>
    navigator.clipboard.writeText(text).then(
      () => signal('announce', `Copied ${text}`),
      () => signal('announce', 'The browser does not allow copying here.'),
    );
  return (
    <button type="button" className="button copyable" aria-label={`Copy ${text}`} onClick={copy}>
      {text}
      <Copy size={13} aria-hidden />
    </button>
  );
}

export function TryThisCard({ testLogin }: { testLogin: string }): ReactElement {
  return (
    <Card icon={Footprints} title="Try this">
      <ol className="steps">
        <li>
          Sign in as <Copyable text={testLogin} /> with the code from the mailbox.
        </li>
        <li>Tap “Temporary project”, choose a real one, and take a photo.</li>
        <li>See it land on the desktop below. Then take one in airplane mode.</li>
      </ol>
    </Card>
  );
}

export function MailboxCard({ codes }: { codes: MailedCode[] }): ReactElement {
  return (
    <Card icon={Mail} title="Mailbox">
      <ul className="codes" aria-live="polite">
        {codes.map(({ to, code, receivedAt }) => (
          <li key={to}>
            <Copyable text={code} />
            <small>
              {to} at {moment(receivedAt).format('HH:mm:ss')}
            </small>
          </li>
        ))}
      </ul>
      {codes.length === 0 && (
        <small>
          Sign-in codes arrive here. Any address works, but only the test login has projects and a
          desktop.
        </small>
      )}
    </Card>
  );
}
