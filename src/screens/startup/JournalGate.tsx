import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFileCleanUp } from '../../api/hooks/files';
import { useJournalOpening } from '../../api/hooks/useJournalOpening';
import { FailureState } from '../../components/feedback/Loaded';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/Text';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

/** Long enough for the first screen to be filled and painted. */
const START_MS = 150;

interface Props extends PropsWithChildren {
  /** For work that can wait until the app has started. */
  onStarted(): void;
}

/** Shows the app while the journal opens, and only the cause if it cannot be opened. */
export function JournalGate({ onStarted, children }: Props): ReactNode {
  const { isOpen, upgraded, failure, retry } = useJournalOpening();
  useFileCleanUp(isOpen);

  useEffect(() => {
    if (!isOpen) return;
    const timer = setTimeout(onStarted, START_MS);
    return () => clearTimeout(timer);
  }, [isOpen, onStarted]);

  if (upgraded !== undefined) {
    return (
      <View role="main" style={[styles.page, styles.upgrade]}>
        <Text variant="title" level={1}>
          {strings.failure.upgrading}
        </Text>
        <ProgressBar label={strings.failure.upgrading} fraction={upgraded} />
        <Text tone="pencil">{strings.failure.upgradingHint}</Text>
      </View>
    );
  }
  if (failure === undefined) return children;
  return (
    <View role="main" style={styles.page}>
      <FailureState
        pageTitle={strings.failure.openTitle}
        message={failure.message}
        onRetry={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  upgrade: { justifyContent: 'center', gap: space.m, padding: space.l },
});
