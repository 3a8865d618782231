import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { page } from '../../lib/page';
import { ErrorState } from './states';

interface Crash {
  error: Error | null;
}

/** Shows a way back home, in place of a blank app, when a screen throws. */
export class CrashGuard extends Component<PropsWithChildren, Crash> {
  override state: Crash = { error: null };

  static getDerivedStateFromError(error: Error): Crash {
    return { error };
  }

  private restart = (): void => {
    page.forgetAddress();
    this.setState({ error: null });
  };

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <View className="flex-1 bg-page">
        <ErrorState error={this.state.error} onRetry={this.restart} />
      </View>
    );
  }
}
