import type { FC } from 'react';

export const SyncIndicator: FC = () => null;
