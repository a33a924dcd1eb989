import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { i18n } from '@/services/i18n';
import { logError } from '@/services/logger';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    logError('render', error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlertIcon}
        tone="restricted"
        title={i18n.t('common.crashTitle')}
        message={i18n.t('common.crashMessage')}
      >
        <Button label={i18n.t('common.retry')} onPress={() => this.setState({ hasError: false })} />
      </EmptyState>
    );
  }
}
