import { Component } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a crashed tree with a way back. The services above it keep running, so pending writes finish. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your notebooks are safe. Each stroke is saved as you draw it."
        >
          <Button label="Back to Library" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
