import { Brand } from '../frame/Brand';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-6 bg-linear-to-b from-accent-tint to-page to-60% p-5 pb-24">
      <Brand />
      <div className="flex w-full max-w-md flex-col gap-4 rounded-2xl bg-card p-6 shadow-sm sm:p-8">
        <div className="mb-1">
          <h1 className="text-2xl font-bold">Sign in</h1>
          <p className="mt-1 text-muted">For the editors who look after the library.</p>
        </div>
        <SignInForm />
      </div>
    </main>
  );
}
