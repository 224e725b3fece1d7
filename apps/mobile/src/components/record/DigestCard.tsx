import { colors, radii, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { IconButton } from '../Button';
import { Card, Section } from '../Card';
import { layout } from '../layout';
import { Text } from '../Text';

export function DigestCard({
  sha256,
  children,
}: {
  sha256: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { services, toasts } = useApp();

  function copy(): void {
    services.copyText(sha256);
    toasts.show(t('detail.digestCopied'));
  }

  return (
    <Section title={t('detail.digest')}>
      <Card role="group" aria-label={t('detail.digest')}>
        <View style={styles.well}>
          <Text variant="mono" selectable style={layout.fill}>
            {sha256}
          </Text>
          <IconButton
            label={t('detail.copyDigest')}
            icon="copy"
            color={colors.link}
            onPress={copy}
          />
        </View>
        {children}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.gap,
    paddingLeft: spacing.wideGap,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
});
