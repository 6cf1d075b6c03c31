import { codeRequestSchema } from '@fernhour/domain/schemas';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { LegalLinks } from '@components/billing/LegalLinks';
import { FormInput } from '@components/FormInput';
import { Question } from '@components/Question';
import { ScrollBody } from '@components/Screen';
import { Button } from '@components/ui/button';
import { messageOf } from '@helper/errors';
import { go } from '@navigation/navigate';
import { requestCode } from '@store/account';

const WORDING = {
  signup: {
    title: 'Create your account',
    otherWay: 'I already have an account',
    otherScreen: 'SignIn',
  },
  signin: { title: 'Welcome back', otherWay: 'I am new to Fernhour', otherScreen: 'SignUp' },
} as const;

interface EmailStepProps {
  mode: 'signup' | 'signin';
  email: string;
  onSent: (email: string) => void;
}

export function EmailStep({ mode, email, onSent }: EmailStepProps) {
  const { title, otherWay, otherScreen } = WORDING[mode];
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: standardSchemaResolver(codeRequestSchema),
    defaultValues: { email },
  });

  const submit = handleSubmit(async (values) => {
    try {
      await requestCode(mode, values.email);
      onSent(values.email);
    } catch (error) {
      setError('email', { message: messageOf(error) });
    }
  });

  return (
    <ScrollBody measure="form">
      <Question icon="leaf-outline" title={title}>
        We send you a six-digit code. There is no password to remember.
      </Question>
      <FormInput
        control={control}
        name="email"
        label="E-mail address"
        icon="mail-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <View className="gap-2">
        <Button label="Send code" busy={formState.isSubmitting} onPress={submit} />
        <Button size="sm" variant="plain" label={otherWay} onPress={() => go(otherScreen)} />
      </View>
      <LegalLinks />
    </ScrollBody>
  );
}
