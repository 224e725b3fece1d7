import { colors, radii, spacing, typography } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { Button, ButtonRow } from '../Button';
import { Card, Section } from '../Card';
import { Text } from '../Text';

const CHARACTER_WIDTH = typography.mono.fontSize * 0.6;
/** Lines of these lengths split a digest evenly, which makes two easier to compare. */
const LINE_LENGTHS = [32, 22, 16];
const MARGINS = 2 * (spacing.gutter + spacing.card + spacing.tight);

interface Props {
  sha256: string;
  /** A button beside Copy. */
  action?: ReactNode;
  children?: ReactNode;
}

export function DigestCard({ sha256, action, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { services, toasts } = useApp();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = LINE_LENGTHS.map((length) => (length + 0.5) * CHARACTER_WIDTH * fontScale).find(
    (lineWidth) => lineWidth <= width - MARGINS,
  );

  function copy(): void {
    services.copyText(sha256);
    toasts.show(t('detail.digestCopied'));
  }

  return (
    <Section title={t('detail.digest')}>
      <Card role="group" aria-label={t('detail.digest')}>
        <View style={styles.well}>
          <Text variant="mono" selectable style={{ maxWidth: maxWidth ?? '100%' }}>
            {sha256}
          </Text>
        </View>
        <Text variant="caption" muted>
          {t('detail.digestMeaning')}
        </Text>
        {children}
        <ButtonRow>
          <Button
            kind="secondary"
            icon="copy"
            label={t('detail.copy')}
            aria-label={t('detail.copyDigest')}
            onPress={copy}
          />
          {action}
        </ButtonRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.wideGap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
