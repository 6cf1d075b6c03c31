import { countOf, type User } from '@fernhour/domain';
import { GoalChoices, LengthChoices } from '@components/ProfileChoices';
import { Row, RowGroup } from '@components/Rows';
import { Button } from '@components/ui/button';
import { GOAL_CHOICES } from '@constants/profileChoices';
import { go } from '@navigation/navigate';
import { useLibrary } from '@store/library';
import { updateProfile } from '@store/writes';
import { SheetRow } from './SheetRow';

export function PracticeRows({ user }: { user: User }) {
  const enabled = useLibrary(
    ({ reminders }) => reminders.filter((reminder) => reminder.enabled).length,
  );
  return (
    <RowGroup>
      <SheetRow
        title="Goals"
        icon="flag-outline"
        subtitle={
          user.goals.map((goal) => GOAL_CHOICES[goal].label).join(' · ') || 'A little of everything'
        }>
        {(close) => (
          <>
            <GoalChoices value={user.goals} onChange={(goals) => updateProfile({ goals })} />
            <Button label="Done" onPress={close} />
          </>
        )}
      </SheetRow>
      <SheetRow
        title="Preferred workout length"
        icon="time-outline"
        subtitle={`${user.preferredMinutes} minutes`}>
        {(close) => (
          <LengthChoices
            value={user.preferredMinutes}
            onChange={(preferredMinutes) => {
              updateProfile({ preferredMinutes });
              close();
            }}
          />
        )}
      </SheetRow>
      <Row
        title="Reminders"
        icon="notifications-outline"
        subtitle={enabled > 0 ? `${countOf(enabled, 'reminder')} on` : 'None on'}
        onPress={() => go('Reminders')}
      />
    </RowGroup>
  );
}
