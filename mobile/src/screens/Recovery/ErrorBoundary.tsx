import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces `children` with the recovery screen when they throw. A retry mounts them anew. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
