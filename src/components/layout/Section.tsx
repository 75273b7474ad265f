import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../shared/theme';
import { Text } from '../Text';

export const Section = ({
  title,
  about,
  children,
}: PropsWithChildren<{ title: string; about?: string }>): ReactNode => (
  <View style={styles.section}>
    <Text variant="heading" level={2}>
      {title}
    </Text>
    {about && (
      <Text variant="small" tone="pencil">
        {about}
      </Text>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: space.s } });
