import { Images } from 'lucide-react';
import type { ReactElement } from 'react';
import { listPhotoLibrary } from '../media/photo-library';
import { Card } from './Card';
import { useListing } from './useListing';

export function PhotoLibraryCard(): ReactElement {
  const uris = useListing(listPhotoLibrary, 'photoAdded');
  return (
    <Card icon={Images} title="Photo library">
      {uris.length === 0 && (
        <small>Empty. The app copies captures here only if its Settings say so.</small>
      )}
      <ul className="photos">
        {uris.map((uri) => (
          <li key={uri}>
            {uri.endsWith('.jpg') ? (
              <img src={uri} alt="Photo" loading="lazy" />
            ) : (
              <video src={uri} aria-label="Video" preload="metadata" />
            )}
          </li>
        ))}
      </ul>
    </Card>
  );
}
