import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { strings } from '../../shared/strings';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface FailureProps {
  /** For when it is all that the screen shows. */
  pageTitle?: string;
  message?: string;
  retryLabel?: string;
  onRetry(): void;
}

const FILL = { flexGrow: 1 };
const PAGE = { flex: 1 };

export function FailureState({
  pageTitle,
  message,
  retryLabel = strings.retry,
  onRetry,
}: FailureProps): ReactNode {
  const failure = (
    <View role="alert" style={FILL}>
      <EmptyState
        glyph={CircleAlert}
        title={pageTitle ?? strings.failure.loadTitle}
        level={pageTitle ? 1 : undefined}
        hint={message}
      >
        <Button label={retryLabel} onPress={onRetry} />
      </EmptyState>
    </View>
  );
  if (!pageTitle) return failure;
  return (
    <SafeAreaView style={PAGE}>
      <ScrollView contentContainerStyle={FILL}>{failure}</ScrollView>
    </SafeAreaView>
  );
}

export interface Query<T> {
  data?: T;
  error?: { message?: string };
  refetch(): unknown;
}

interface Props<T> {
  query: Query<T>;
  children(data: T): ReactNode;
}

/** Shows a query's data or its failure. Reads are too quick for a spinner to be more than a flash. */
export function Loaded<T>({ query: { data, error, refetch }, children }: Props<T>): ReactNode {
  if (error) return <FailureState message={error.message} onRetry={refetch} />;
  return data === undefined ? null : children(data);
}
