import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { BrandScreen } from '../components/layout/BrandScreen';
import { Button } from '../components/ui/Button';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandScreen
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button
          label="Reopen Handback"
          variant="inverse"
          icon="refresh"
          onPress={() => this.setState({ hasError: false })}
        />
      </BrandScreen>
    );
  }
}
