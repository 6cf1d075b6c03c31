import { codeRequestSchema } from '@fernhour/domain/schemas';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { LegalLinks } from '@components/billing/LegalLinks';
import { FormInput } from '@components/FormInput';
import { Question } from '@components/Question';
import { ScrollBody } from '@components/Screen';
import { Button } from '@components/ui/button';
import { messageOf } from '@helper/errors';
import { requestCode } from '@store/account';

interface EmailStepProps {
  mode: 'signup' | 'signin';
  email: string;
  onSent: (email: string) => void;
}

export function EmailStep({ mode, email, onSent }: EmailStepProps) {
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
      <Question
        icon="leaf-outline"
        title={mode === 'signup' ? 'Create your account' : 'Welcome back'}>
        We’ll send you a six-digit code. There is no password to remember.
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
      <Button label="Send code" busy={formState.isSubmitting} onPress={submit} />
      <LegalLinks />
    </ScrollBody>
  );
}
