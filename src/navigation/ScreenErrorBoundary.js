import { Component } from 'react';

import { ErrorState, Screen, StackHeader } from '../components';

/** Confines a render error to its screen, so that the outbox and the other screens keep working. */
class ScreenErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.hasFailed) {
      return children;
    }
    return (
      <Screen header={navigation.canGoBack() && <StackHeader />}>
        <ErrorState onRetry={() => this.setState({ hasFailed: false })} />
      </Screen>
    );
  }
}

/** A navigator's `screenLayout`. */
export function renderErrorBoundary({ navigation, children }) {
  return <ScreenErrorBoundary navigation={navigation}>{children}</ScreenErrorBoundary>;
}
