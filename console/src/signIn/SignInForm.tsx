import { LIMITS } from '@fernhour/domain';
import { codeAnswerSchema, codeRequestSchema } from '@fernhour/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { requestCode, signIn } from '../api/auth';
import { messageOf } from '../api/client';
import { TextField } from '../forms/fields';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
  const send = useMutation({ mutationFn: requestCode, onSuccess: (_, to) => onSent(to) });
  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={form.handleSubmit((values) => send.mutate(values.email))}>
        <TextField
          name="email"
          label="E-mail address"
          type="email"
          autoComplete="email"
          autoFocus
        />
        {send.error && <Notice tone="danger">{messageOf(send.error)}</Notice>}
        <Button type="submit" variant="primary" isPending={send.isPending}>
          Send code
        </Button>
      </form>
    </FormProvider>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const form = useForm({
    resolver: zodResolver(codeAnswerSchema),
    defaultValues: { email, code: '' },
  });
  const verify = useMutation({ mutationFn: signIn });
  const resend = useMutation({ mutationFn: () => requestCode(email), onMutate: verify.reset });
  const error = verify.error ?? resend.error;

  if (verify.data === false) {
    return (
      <>
        <Notice tone="warning" title="This account is not an editor">
          Ask whoever runs your Fernhour server to make {email} an editor, then sign in again.
        </Notice>
        <Button autoFocus onPress={onBack}>
          Use another address
        </Button>
      </>
    );
  }
  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={form.handleSubmit((answer) => verify.mutate(answer))}>
        <TextField
          name="code"
          label="Six-digit code"
          hint={`Sent to ${email}. It works for ${LIMITS.codeMinutes} minutes.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        {error && <Notice tone="danger">{messageOf(error)}</Notice>}
        {!error && resend.isSuccess && <Notice tone="success">A new code is on its way.</Notice>}
        <Button type="submit" variant="primary" isPending={verify.isPending}>
          Sign in
        </Button>
        <div className="-my-2 flex flex-wrap justify-center text-sm text-accent-ink">
          <Button variant="plain" isPending={resend.isPending} onPress={() => resend.mutate()}>
            Send a new code
          </Button>
          <Button variant="plain" onPress={onBack}>
            Use another address
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}

export function SignInForm({ knownEmail = '' }: { knownEmail?: string }) {
  const [{ email, sent }, setStep] = useState({ email: knownEmail, sent: false });
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep email={email} onSent={(to) => setStep({ email: to, sent: true })} />
  );
}
