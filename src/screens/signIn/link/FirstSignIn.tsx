import type { ReactNode } from 'react';
import { useBelongingQuery, useSignInMutation, type Credentials } from '../../../api/hooks/account';
import { Button } from '../../../components/controls/Button';
import { Loaded } from '../../../components/feedback/Loaded';
import { Notice } from '../../../components/feedback/Notice';
import { Text } from '../../../components/Text';
import { strings } from '../../../shared/strings';

const words = strings.account;

interface Props {
  credentials: Credentials;
  onOpenApp(): void;
}

/** Signs in with the password that was just chosen, unless the journal here is another account's. */
export function FirstSignIn({ credentials, onOpenApp }: Props): ReactNode {
  const query = useBelongingQuery();
  const [signIn, { error, isLoading }] = useSignInMutation();

  async function enter(): Promise<void> {
    if (!(await signIn({ ...credentials, isNew: false })).error) onOpenApp();
  }

  return (
    <Loaded query={query}>
      {({ owner, hasData }) => (
        <>
          {(owner || hasData) && (
            <Text variant="small" centered>
              {owner ? words.signOutFirst(owner.email) : words.adoption}
            </Text>
          )}
          <Notice message={error?.message} />
          {owner ? (
            <Button label={words.openApp} onPress={onOpenApp} />
          ) : (
            <Button
              label={isLoading ? words.signingIn : words.signIn}
              disabled={isLoading}
              onPress={enter}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
