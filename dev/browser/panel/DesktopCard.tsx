import { FileAudio, FileVideo, Monitor } from 'lucide-react';
import type { ReactElement } from 'react';
import type { DeliveredFile, Deliveries } from '../../protocol';
import { Switch } from '../controls/controls';
import { command } from '../host';
import { Card } from './Card';

function FileLink({ project, day, name, url }: DeliveredFile): ReactElement {
  const Icon = name.includes('_video_') ? FileVideo : FileAudio;
  return (
    <a href={url} target="_blank" rel="noreferrer">
      {name.includes('_photo_') ? (
        <img src={url} alt="" loading="lazy" />
      ) : (
        <Icon strokeWidth={1.2} aria-hidden />
      )}
      <span>
        {name}
        <small>{project}</small>
        <small>Site Media/{day}</small>
      </span>
    </a>
  );
}

export function DesktopCard({
  on,
  deliveries,
}: {
  on: boolean;
  deliveries: Deliveries;
}): ReactElement {
  const { count, files, folder } = deliveries;
  return (
    <Card icon={Monitor} title="Desktop">
      <Switch
        label="Desktop is on"
        on={on}
        onChange={(start) => command(start ? 'startDesktop' : 'stopDesktop')}
      />
      <div className="deliveries">
        {count === 0 && <small>Nothing delivered yet</small>}
        <ul aria-label="Delivered files">
          {files.map((file) => (
            <li key={file.url}>
              <FileLink {...file} />
            </li>
          ))}
        </ul>
      </div>
      <small>
        {count === 1 ? '1 file' : `${count} files`} in {folder}
      </small>
    </Card>
  );
}
