import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Arrival } from '../../api/hooks/account';
import { useServices } from '../../api/hooks/ServicesProvider';
import { useToast } from '../../components/feedback/Toast';
import { strings } from '../../shared/strings';
import type { StackProps } from '../routes';

/**
 * Sends a new install, or a device that has left its account, to Sign-in. Until that is known the
 * tabs are built unseen, so that the usual start loses no time and the wrong screen never shows.
 */
export function FirstScreen({
  navigation,
  route,
  children,
}: PropsWithChildren<StackProps<'Tabs'>>): ReactNode {
  const { session } = useServices();
  const toast = useToast();
  const [isKnown, setIsKnown] = useState(false);
  const [isAtRoot] = useState(() => {
    const { routes } = navigation.getState();
    const tab = routes[0]?.state?.routes.at(-1)?.name ?? route.params?.screen ?? 'Calendar';
    return routes.length === 1 && tab === 'Calendar';
  });

  // Before the screens' own effects, so that this read is the journal's first.
  useLayoutEffect(() => {
    function arrive(arrival: Arrival | null): void {
      if (!arrival) return setIsKnown(true);
      navigation.reset({ routes: [{ name: arrival === 'replaced' ? 'Tabs' : 'SignIn' }] });
      if (arrival === 'signedOut') toast(strings.account.signedOut);
    }
    // A journal that cannot be read is the gate's to report.
    session.takeArrival(isAtRoot).then(arrive, () => undefined);
  }, [session, navigation, isAtRoot, toast]);

  return (
    <View aria-hidden={!isKnown} style={[styles.fill, !isKnown && styles.unseen]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
