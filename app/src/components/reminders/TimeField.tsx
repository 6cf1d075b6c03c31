import type { FC } from 'react';

export const TimeField: FC<{ value: string; onChange: (time: string) => void }> = () => null;
