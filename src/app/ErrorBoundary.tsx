import { Component, type ReactNode } from 'react';
import { t } from '../i18n';
import { Button, EmptyState, Screen } from '../shared/components';
import { closeHazard } from '../store/selectionStore';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  private readonly recover = () => {
    closeHazard();
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen scroll>
        <EmptyState
          icon="alert-circle"
          title={t('settings.crashed')}
          detail={t('settings.crashedHelp')}
        >
          <Button label={t('settings.backToMap')} onPress={this.recover} />
        </EmptyState>
      </Screen>
    );
  }
}
