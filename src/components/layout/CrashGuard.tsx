import {Component, type PropsWithChildren} from 'react';
import {describeError} from '../../domain/text/wording';
import {saveDrafts} from '../../stores/drafts';
import {Failure} from '../common';

interface CrashGuardProps extends PropsWithChildren {
  /** Without a screen to go back to, the way out is to try this one again. */
  onBack?(): void;
}

/** Keeps a screen that throws from taking the app, or any typing, with it. */
export class CrashGuard extends Component<CrashGuardProps, {reason?: string}> {
  state: {reason?: string} = {};

  static getDerivedStateFromError(error: unknown) {
    return {reason: describeError(error)};
  }

  componentDidCatch() {
    saveDrafts();
  }

  render() {
    const {onBack, children} = this.props;
    if (this.state.reason === undefined) {
      return children;
    }
    return (
      <Failure
        title="This screen stopped working"
        message={`Your work is kept. ${this.state.reason}`}
        verb={onBack ? 'Back' : 'Retry'}
        onRetry={onBack ?? (() => this.setState({reason: undefined}))}
      />
    );
  }
}
