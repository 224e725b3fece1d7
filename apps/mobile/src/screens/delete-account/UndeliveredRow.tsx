import { type Capture, wireRecordOf } from '@sitecairn/capture-core';
import { dayOf } from '@sitecairn/contracts';
import { tones } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { MediaRow } from '../../components/MediaRow';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useProjectName } from '../../hooks/useProjectName';
import { canShare, useShare } from '../../hooks/useShare';
import { joinFacts } from '../../i18n/format';

const LOOKS = {
  share: { icon: 'share', tint: tones.primary },
  sharing: { icon: 'clock', tint: tones.neutral },
  shared: { icon: 'done', tint: tones.success },
  gone: { icon: 'noFile', tint: tones.neutral },
} as const;

interface Props {
  capture: Capture;
  shared: boolean;
  onShared(id: string): void;
}

/** A tap shares the capture out. */
export function UndeliveredRow({ capture, shared, onShared }: Props): ReactNode {
  const { t } = useTranslation();
  const { account, format } = useApp();
  const share = useShare(onShared);
  const place = joinFacts(format.day(dayOf(capture.capturedAt)), useProjectName(capture));
  const atRest = shared ? 'shared' : canShare(capture) ? 'share' : 'gone';
  // The list reuses this row for other captures.
  const status = share.isPending && share.variables.captureId === capture.id ? 'sharing' : atRest;
  const label = t(`deleteAccount.row.${status}`);

  return (
    <MediaRow
      media={capture}
      thumbnailUri={account.library.thumbnailUri(capture)}
      spoken={joinFacts(place, label)}
      disabled={status === 'gone' || status === 'sharing'}
      onPress={() => share.mutate(wireRecordOf(capture))}
      badge={<Badge label={label} {...LOOKS[status]} />}
      notes={
        <Text variant="caption" muted numberOfLines={1}>
          {place}
        </Text>
      }
    />
  );
}
