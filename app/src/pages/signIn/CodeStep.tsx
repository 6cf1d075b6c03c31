import { LIMITS } from '@fernhour/domain';
import { codeAnswerSchema } from '@fernhour/domain/schemas';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useTransition } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { FormInput } from '@components/FormInput';
import { Question } from '@components/Question';
import { ScrollBody } from '@components/Screen';
import { Button } from '@components/ui/button';
import { Text } from '@components/ui/text';
import { messageOf } from '@helper/errors';
import { toast } from '@helper/toast';
import { requestCode, verifyCode } from '@store/account';

const CODE_LENGTH = 6;

interface CodeStepProps {
  mode: 'signup' | 'signin';
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ mode, email, onChangeAddress }: CodeStepProps) {
  const { control, handleSubmit, getValues, setValue, setError, formState } = useForm({
    resolver: standardSchemaResolver(codeAnswerSchema),
    defaultValues: { email, code: '' },
  });
  const [resending, startResending] = useTransition();

  const showProblem = (error: unknown) =>
    setError('code', { message: messageOf(error) }, { shouldFocus: true });
  const verify = handleSubmit(({ code }) => verifyCode(email, code).catch(showProblem));

  // A code works once, so it must not be sent twice.
  function submit() {
    if (!formState.isSubmitting) void verify();
  }

  function type(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === getValues('code')) return;
    setValue('code', digits);
    if (digits.length === CODE_LENGTH) submit();
  }

  const resend = () =>
    startResending(() =>
      requestCode(mode, email).then(
        () => toast('Another code is on its way. Either one works.'),
        showProblem,
      ),
    );

  return (
    <ScrollBody measure="form">
      <Question icon="mail-open-outline" title="Check your inbox">
        We sent a code to <Text weight="semibold">{email}</Text>. It works for {LIMITS.codeMinutes}{' '}
        minutes.
      </Question>
      <FormInput
        control={control}
        name="code"
        label="Six-digit code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <View className="gap-2">
        <Button label="Continue" busy={formState.isSubmitting} onPress={submit} />
        <Button
          size="sm"
          variant="link"
          label="Send another code"
          busy={resending}
          onPress={resend}
        />
        <Button
          size="sm"
          variant="link"
          label="Use a different address"
          onPress={onChangeAddress}
        />
      </View>
    </ScrollBody>
  );
}
