import { colors, spacing, type Tone } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { failureSentence } from '../i18n/failure';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';

export interface MessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
}

/** An icon over a title and one sentence: the top of an empty state or a dialog. */
export function Message({ icon, tone, title, body }: MessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} large />
      <Text role="heading" variant="header" centered style={styles.title}>
        {title}
      </Text>
      <Text muted centered>
        {body}
      </Text>
    </View>
  );
}

export function EmptyState({
  children,
  ...message
}: MessageProps & { children?: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <Message {...message} />
      {children}
    </Card>
  );
}

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <View style={[layout.centered, styles.card]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text muted>{label}</Text>
    </View>
  );
}

interface Fetch {
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands where the server's data will be: a spinner, or why it did not come. */
export function AwaitingServer({ query }: { query: Fetch }): ReactNode {
  const { t } = useTranslation();
  if (query.isFetching || !query.error) return <Loading label={t('common.loading')} />;
  return (
    <EmptyState
      icon="cloudOff"
      tone="warning"
      title={t('common.notLoaded')}
      body={failureSentence(t, query.error)}
    >
      <Button label={t('common.retry')} icon="retry" onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { padding: 24, gap: spacing.card },
  message: { alignItems: 'center', gap: 6 },
  title: { marginTop: spacing.gap },
});
