import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from '../screens/home/RecoveryScreen';

/** Replaces the app with the recovery screen after a render error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? (
      <RecoveryScreen cause="crash" onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
