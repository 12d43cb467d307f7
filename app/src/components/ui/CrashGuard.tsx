import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface CrashState {
  error: Error | null;
}

/** Offers a way on from a screen that threw, where React would leave a blank window. */
export class CrashGuard extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { error: null };

  static getDerivedStateFromError(error: Error): CrashState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        hint={`Your saved work is still on this device. (${this.state.error.message})`}
        action={{ title: 'Try again', onPress: () => this.setState({ error: null }) }}
      />
    );
  }
}
