import { useNavigation } from '@react-navigation/native';
import { expiresSoon } from '@sitecairn/capture-core';
import { colors } from '@sitecairn/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StateBadge } from '../../components/Badge';
import { MediaRow } from '../../components/MediaRow';
import { isOnlyOnPhone } from '../../components/StateStory';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { useApp } from '../../hooks/useApp';
import { useCapture } from '../../hooks/useShown';
import { joinFacts } from '../../i18n/format';

export const LibraryRow = memo(function LibraryRow({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, core, format, selection } = useApp();
  const capture = useCapture(id);
  const ticked = useStore(selection, (selected) => selected?.has(id));
  if (!capture) return null;

  const { state, backupState, expiresAt } = capture;
  const selecting = ticked !== undefined;
  const toggle = (): void => selection.toggle([id]);
  const warnings = joinFacts(
    isOnlyOnPhone(capture) && t('states.held'),
    expiresAt &&
      expiresSoon(capture, core.clock.now()) &&
      t('library.expires', { date: format.date(expiresAt) }),
    capture.interrupted && t('library.interrupted'),
    backupState === 'storage_full' && t('states.backup.storage_full'),
  );
  const notes = joinFacts(
    warnings,
    backupState === 'stored' && t('states.backup.stored'),
    capture.localFile !== 'present' && t('library.noLocalCopy'),
    capture.source === 'watch' && t('library.fromWatch'),
  );

  return (
    <MediaRow
      media={capture}
      thumbnailUri={account.library.thumbnailUri(capture)}
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={ticked}
      spoken={joinFacts(t(`states.name.${state}`), notes)}
      onPress={selecting ? toggle : () => navigation.navigate('CaptureDetail', { id })}
      onLongPress={toggle}
      badge={<StateBadge state={state} />}
      notes={
        notes !== '' && (
          <Text variant="caption" color={warnings ? colors.warning : colors.secondary}>
            {notes}
          </Text>
        )
      }
      end={selecting && <Tick on={ticked} />}
    />
  );
});
