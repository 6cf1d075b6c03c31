import { useState } from 'react';
import { BesideLandscape } from '@components/BesideLandscape';
import { Screen } from '@components/Screen';
import { ROUTES, type ScreenProps } from '@navigation/routes';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ route }: ScreenProps<'SignUp' | 'SignIn'>) {
  const mode = route.name === 'SignUp' ? 'signup' : 'signin';
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });
  return (
    <BesideLandscape>
      <Screen title={ROUTES[route.name].title} measure="form">
        {sent ? (
          <CodeStep
            mode={mode}
            email={email}
            onChangeAddress={() => setProgress({ email, sent: false })}
          />
        ) : (
          <EmailStep
            mode={mode}
            email={email}
            onSent={(to) => setProgress({ email: to, sent: true })}
          />
        )}
      </Screen>
    </BesideLandscape>
  );
}
