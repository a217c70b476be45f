import { Component, type ReactNode } from 'react';

import { BrandedScreen } from '@/components/BrandedScreen/BrandedScreen';
import { Button } from '@/components/Button/Button';
import { restartApp } from '@/device/location';
import { i18n } from '@/locales';

/** Replaces a screen that failed to render. The store is outside it, so the session and unsent data survive. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly remountChildren = () => this.setState({ hasError: false });

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandedScreen title={i18n.t('errors.crashTitle')} message={i18n.t('errors.crashMessage')}>
        <Button label={i18n.t('errors.crashAction')} onPress={() => restartApp(this.remountChildren)} />
      </BrandedScreen>
    );
  }
}
