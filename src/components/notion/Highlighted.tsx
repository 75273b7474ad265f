import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { matchRanges } from '../../models/text/search';
import { themedStyles } from '../theme';

/** Text with the parts that match a search marked. It goes inside a `Text`, whose type it keeps. */
export function Highlighted({ text, terms = [] }: { text: string; terms?: string[] }): ReactNode {
  const styles = useStyles();
  const ranges = matchRanges(text, terms);
  return (
    <>
      {ranges.map(({ start, end }, at) => (
        <Fragment key={at}>
          {text.slice(ranges[at - 1]?.end ?? 0, start)}
          <Text testID="match" style={styles.match}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  match: { color: colors.accent, backgroundColor: colors.wash, fontWeight: '700' },
}));
