import type { TrainerRow } from '@fernhour/domain/editor';
import { useQuery } from '@tanstack/react-query';
import { rowsQuery } from '../api/records';
import type { Option } from '../ui/Select';

const NONE: Option<string>[] = [];

const select = (trainers: TrainerRow[]) =>
  trainers.map(({ id, name }) => ({ value: id, label: name }));

export const useTrainerOptions = () => useQuery({ ...rowsQuery('trainer'), select }).data ?? NONE;
