import {Component, type ReactNode} from 'react';

import type {PlatformAdapters} from '@/platform/platformAdapters';
import {FatalErrorScreen} from '@/screens/FatalErrorScreen/FatalErrorScreen';
import {reportError} from '@/services/errorReporting';

interface AppErrorBoundaryProps {
  platformAdapters: PlatformAdapters;
  children: ReactNode;
}

interface AppErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error and offers to mount `children` again from the start. */
export class AppErrorBoundary extends Component<
  AppErrorBoundaryProps,
  AppErrorBoundaryState
> {
  override state = {hasError: false};

  static getDerivedStateFromError(): AppErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: unknown): void {
    const {crashReporter, splashScreen} = this.props.platformAdapters;
    reportError(crashReporter, error);
    splashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FatalErrorScreen
        title="Something went wrong"
        message="Your saved places, pins and notes are safe on this phone."
        actionLabel="Restart Doormark"
        onAction={() => this.setState({hasError: false})}
      />
    );
  }
}
