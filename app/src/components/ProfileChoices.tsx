import { GOALS, PREFERRED_MINUTES, type Goal, type PreferredMinutes } from '@fernhour/domain';
import { View } from 'react-native';
import { GOAL_CHOICES, LENGTH_CHOICES } from '@constants/profileChoices';
import { toggled } from '@helper/toggled';
import { OptionCard } from './OptionCard';

export function GoalChoices({
  value,
  onChange,
}: {
  value: readonly Goal[];
  onChange: (goals: Goal[]) => void;
}) {
  return (
    <View role="group" aria-label="Goals" className="gap-3">
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          role="checkbox"
          {...GOAL_CHOICES[goal]}
          selected={value.includes(goal)}
          onPress={() => onChange(toggled(value, goal))}
        />
      ))}
    </View>
  );
}

export function LengthChoices({
  value,
  onChange,
}: {
  value?: PreferredMinutes;
  onChange: (minutes: PreferredMinutes) => void;
}) {
  return (
    <View role="radiogroup" aria-label="Preferred workout length" className="gap-3">
      {PREFERRED_MINUTES.map((minutes) => (
        <OptionCard
          key={minutes}
          role="radio"
          label={`${minutes} minutes`}
          {...LENGTH_CHOICES[minutes]}
          selected={value === minutes}
          onPress={() => onChange(minutes)}
        />
      ))}
    </View>
  );
}
