import type { ReactNode } from 'react';
import { CodeScreen } from '@/features/account/CodeScreen';
import { SignInScreen } from '@/features/account/SignInScreen';
import { WelcomeScreen } from '@/features/welcome/WelcomeScreen';
import { Navigator, Stack } from './Navigator';
import { QueryProvider } from './QueryProvider';

const AT_SIGN_IN = {
  routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { mode: 'signIn' } }],
};

type SignedOutProps = { hasExpired: boolean };

export function SignedOut({ hasExpired }: SignedOutProps): ReactNode {
  return (
    <QueryProvider>
      <Navigator initialState={hasExpired ? AT_SIGN_IN : undefined}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Navigator>
    </QueryProvider>
  );
}
