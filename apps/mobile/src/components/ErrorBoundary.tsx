import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CenteredPage } from './Page';

interface Props {
  onError(error: unknown): void;
  children: ReactNode;
}

/** Captures and uploads live in the core, outside React, so drawing the screens afresh loses none. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Apology onContinue={() => this.setState({ failed: false })} />;
  }
}

function Apology({ onContinue }: { onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        icon="warning"
        tone="warning"
        title={t('launch.crashed.title')}
        body={t('launch.crashed.body')}
      >
        <Button label={t('launch.crashed.action')} onPress={onContinue} />
      </EmptyState>
    </CenteredPage>
  );
}
