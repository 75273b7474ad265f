import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FailureState } from '../../components/feedback/Loaded';
import { strings } from '../../shared/strings';
import { forgetPlace } from './forgetPlace';

/** Catches a screen that cannot be drawn, and starts the screens again. React logs the cause. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true });

  startAgain = (): void => {
    forgetPlace();
    this.setState({ crashed: false });
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { crashTitle, crash, startAgain } = strings.failure;
    return (
      <View role="main" style={styles.page}>
        <FailureState
          pageTitle={crashTitle}
          message={crash}
          retryLabel={startAgain}
          onRetry={this.startAgain}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1 } });
