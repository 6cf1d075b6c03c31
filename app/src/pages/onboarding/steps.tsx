import type { Goal, PreferredMinutes } from '@fernhour/domain';
import type { ReactNode } from 'react';
import { GoalChoices, LengthChoices } from '@components/ProfileChoices';
import { TimeChoices } from './TimeChoices';

export interface Answers {
  goals: Goal[];
  preferredMinutes?: PreferredMinutes;
  time: string;
}

interface Step {
  title: string;
  hint: string;
  isAnswered: (answers: Answers) => boolean;
  Choices: (props: { answers: Answers; onAnswer: (answer: Partial<Answers>) => void }) => ReactNode;
}

export const STEPS: [Step, ...Step[]] = [
  {
    title: 'What brings you to Fernhour?',
    hint: 'Choose all that apply. They shape what we suggest each day.',
    isAnswered: ({ goals }) => goals.length > 0,
    Choices: ({ answers, onAnswer }) => (
      <GoalChoices value={answers.goals} onChange={(goals) => onAnswer({ goals })} />
    ),
  },
  {
    title: 'How long do you like a workout to be?',
    hint: 'You can change this later in Settings.',
    isAnswered: ({ preferredMinutes }) => preferredMinutes !== undefined,
    Choices: ({ answers, onAnswer }) => (
      <LengthChoices
        value={answers.preferredMinutes}
        onChange={(preferredMinutes) => onAnswer({ preferredMinutes })}
      />
    ),
  },
  {
    title: 'When shall we remind you?',
    hint: 'A habit is easier to keep when it has a time of its own.',
    isAnswered: () => true,
    Choices: ({ answers, onAnswer }) => (
      <TimeChoices value={answers.time} onChange={(time) => onAnswer({ time })} />
    ),
  },
];
