import { colors, radii, spacing, type Tone, tones } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { joinFacts } from '../i18n/format';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  primary: 'info',
  neutral: 'info',
  success: 'done',
  warning: 'warning',
  danger: 'warning',
};

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  body?: string;
  /** Set for news, which a screen reader speaks as it appears. */
  role?: 'alert' | 'status';
  onDismiss?(): void;
  /** Its buttons. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, body, role, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, fill } = tones[tone];
  useAnnouncement(role && joinFacts(title, body));
  return (
    <View role={role} style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.message}>
        <Icon name={icon ?? ICONS[tone]} size={20} color={text} />
        <View style={layout.lines}>
          {title ? (
            <Text variant="row" color={text}>
              {title}
            </Text>
          ) : null}
          {body ? <Text>{body}</Text> : null}
        </View>
        {onDismiss && (
          <IconButton
            label={t('common.dismiss')}
            icon="close"
            color={colors.secondary}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 10, padding: spacing.wideGap, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: 10 },
  dismiss: { margin: -spacing.wideGap },
});
