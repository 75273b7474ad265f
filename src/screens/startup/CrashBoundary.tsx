import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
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
        <EmptyState glyph={CircleAlert} level={1} title={crashTitle} hint={crash}>
          <Button label={startAgain} onPress={this.startAgain} />
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1 } });
