import { t } from '@lingui/core/macro';
import { Component } from 'react';
import { Screen } from './Screen';
import { EmptyState } from './States';

/** Offers a fresh start in place of a screen that failed to draw. `onReset` runs before it. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  reset = () => {
    this.props.onReset();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={t`This screen could not be shown`}
          message={t`Your draft and unsent messages are safe.`}
          action={{ label: t`Try again`, onPress: this.reset }}
        />
      </Screen>
    );
  }
}
