import { colors, radii, shadows, sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Question } from '../stores/dialog-store';
import { Button, ButtonRow } from './Button';
import { Message, type MessageProps } from './EmptyState';

interface Props extends MessageProps {
  buttons: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

/**
 * Drawn at the app's root and not as a native modal: iOS presents one of those at a time, so one
 * that is still closing would swallow a share sheet or the next dialog.
 */
export function Dialog({ buttons, onClose, children, ...message }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(message.title);
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Modal
        isVisible
        coverScreen={false}
        hasBackdrop={false}
        animationIn="fadeIn"
        animationInTiming={120}
        onBackButtonPress={onClose}
        style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={message.title}
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Message {...message} />
            {children}
          </ScrollView>
          {buttons}
        </View>
      </Modal>
    </View>
  );
}

interface ConfirmProps {
  question: Question;
  onAnswer(agreed: boolean): void;
}

export function ConfirmDialog({ question, onAnswer }: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  const { icon, title, body, action, destructive } = question;
  return (
    <Dialog
      icon={icon}
      tone={destructive ? 'danger' : 'primary'}
      title={title}
      body={body}
      onClose={() => onAnswer(false)}
      buttons={
        <ButtonRow>
          <Button kind="secondary" label={t('common.cancel')} onPress={() => onAnswer(false)} />
          <Button
            kind={destructive ? 'destructive' : 'primary'}
            label={action}
            onPress={() => onAnswer(true)}
          />
        </ButtonRow>
      }
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { margin: spacing.card, alignItems: 'center' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.section,
    padding: spacing.gutter,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.card, paddingTop: spacing.tight },
});
