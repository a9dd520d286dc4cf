import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Ground, Page } from './Screen';

function Apology({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Ground>
      <Page isCentred>
        <EmptyState
          icon={TriangleAlert}
          title={t('start.crashTitle')}
          detail={t('start.crashDetail')}
        >
          <Button kind="primary" label={t('start.restart')} onPress={onRestart} />
        </EmptyState>
      </Page>
    </Ground>
  );
}

/** The error is reported to no one. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <Apology onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
