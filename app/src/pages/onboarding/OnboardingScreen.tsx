import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BesideLandscape } from '@components/BesideLandscape';
import { Question } from '@components/Question';
import { ScrollBody } from '@components/Screen';
import { Button, IconButton } from '@components/ui/button';
import { haptics } from '@helper/haptics';
import { useScreenInsets } from '@hooks/useScreenInsets';
import { signOut } from '@store/account';
import { dailyReminder, keepReminder } from '@store/reminders';
import { updateProfile } from '@store/writes';
import { STEPS, type Answers } from './steps';

function finish({ goals, preferredMinutes }: Answers, reminderTime: string | null) {
  haptics.success();
  const movesOnly =
    goals.includes('fitness') && !goals.includes('stress') && !goals.includes('sleep');
  if (reminderTime) keepReminder(dailyReminder(reminderTime, movesOnly ? 'move' : 'meditate'));
  updateProfile({ goals, preferredMinutes, onboarded: true });
}

function Questions() {
  const { top } = useSafeAreaInsets();
  const { side } = useScreenInsets('form');
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({ goals: [], time: '08:00' });
  const { title, hint, isAnswered, Choices } = STEPS[index] ?? STEPS[0];

  // Android's Back would otherwise close the app and lose the answers.
  useEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(index - 1);
      return true;
    });
    return () => back.remove();
  }, [index]);

  function move(by: number) {
    haptics.soft();
    setIndex(index + by);
  }

  const footer =
    index < STEPS.length - 1 ? (
      <Button label="Continue" disabled={!isAnswered(answers)} onPress={() => move(1)} />
    ) : (
      <>
        <Button label="Remind me daily" onPress={() => finish(answers, answers.time)} />
        <Button
          size="sm"
          variant="link"
          label="Skip for now"
          onPress={() => finish(answers, null)}
        />
      </>
    );

  return (
    <View className="flex-1">
      <View
        className="flex-row items-center gap-4"
        style={{ paddingTop: top + 16, paddingHorizontal: side }}>
        {index === 0 ? (
          <IconButton
            variant="secondary"
            icon="close"
            label="Sign out"
            onPress={() => void signOut()}
          />
        ) : (
          <IconButton
            variant="secondary"
            icon="chevron-back"
            label="Back"
            onPress={() => move(-1)}
          />
        )}
        <View
          accessible
          role="img"
          aria-label={`Step ${index + 1} of ${STEPS.length}`}
          className="flex-1 flex-row gap-1.5">
          {STEPS.map((step, position) => (
            <View
              key={step.title}
              className={`h-1.5 flex-1 rounded-full ${position <= index ? 'bg-accent' : 'bg-border'}`}
            />
          ))}
        </View>
      </View>
      <ScrollBody measure="form" footer={footer}>
        <Question level={1} title={title}>
          {hint}
        </Question>
        <Choices answers={answers} onAnswer={(answer) => setAnswers({ ...answers, ...answer })} />
      </ScrollBody>
    </View>
  );
}

export function OnboardingScreen() {
  return (
    <BesideLandscape>
      <Questions />
    </BesideLandscape>
  );
}
