import type { ReactNode } from 'react';
import { CodeScreen } from '@/screens/account/CodeScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { Navigator, Stack } from './Navigator';

const AT_SIGN_IN = {
  routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { mode: 'signIn' } }],
};

type SignedOutProps = { hasExpired: boolean };

export function SignedOut({ hasExpired }: SignedOutProps): ReactNode {
  return (
    <Navigator initialState={hasExpired ? AT_SIGN_IN : undefined}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Navigator>
  );
}
