import type { ReactNode } from 'react';
import type { OrphanedHistory } from '@/application/context';
import { CodeScreen } from '@/features/account/CodeScreen';
import { OrphanedHistoryScreen } from '@/features/account/OrphanedHistoryScreen';
import { SignInScreen } from '@/features/account/SignInScreen';
import { UserContextProvider } from '@/hooks/useUserContext';
import { Navigator, Stack } from './Navigator';
import { QueryProvider } from './QueryProvider';

type WithOrphanedHistoryProps = { orphan: OrphanedHistory };

/** These screens act on the account that is gone, and not on one that is signed in. */
export function WithOrphanedHistory({ orphan }: WithOrphanedHistoryProps): ReactNode {
  return (
    <UserContextProvider value={orphan.context}>
      <QueryProvider>
        <Navigator>
          <Stack.Screen
            name="OrphanedHistory"
            component={OrphanedHistoryScreen}
            initialParams={{ email: orphan.account.email }}
          />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </Navigator>
      </QueryProvider>
    </UserContextProvider>
  );
}
