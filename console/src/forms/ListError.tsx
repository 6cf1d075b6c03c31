import { useFormState } from 'react-hook-form';

/** What is wrong with a list as a whole, as against one of its rows. */
export function ListError({ name }: { name: string }) {
  const error = useFormState<Record<string, object[]>>({ name }).errors[name];
  const message = error?.message ?? error?.root?.message;
  return (
    message && (
      <p role="alert" className="text-sm font-semibold text-danger">
        {message}
      </p>
    )
  );
}
