import { isPlayable, type ContentType } from '@fernhour/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSubscribed } from '@hooks/useSubscribed';
import { openPaywall, requireMember } from '@navigation/gates';
import { useCatalogue } from '@store/catalogue';
import { updateProfile } from '@store/writes';
import { Button } from '../ui/button';
import { BedtimeSheet } from './BedtimeSheet';
import { NightSky } from './NightSky';
import { useBedtime, type BedtimePlan } from './useBedtime';

/** Items of one type, those that the member can play first. */
function useChoices(type: ContentType, subscribed: boolean) {
  const content = useCatalogue((catalogue) => catalogue.content);
  return useMemo(
    () =>
      content
        .filter((item) => item.published && item.type === type)
        .sort((a, b) => Number(isPlayable(b, subscribed)) - Number(isPlayable(a, subscribed))),
    [content, type, subscribed],
  );
}

/** Sets bedtime up, and starts or changes it afterwards. */
export function BedtimeCard() {
  const { plan, remembered, start } = useBedtime();
  const subscribed = useSubscribed();
  const choices = {
    meditation: useChoices('sleep_meditation', subscribed),
    sound: useChoices('sound', subscribed),
  };
  const [editing, setEditing] = useState(false);

  const meditation = remembered.meditation ?? choices.meditation[0];
  const sound = remembered.sound ?? choices.sound[0];
  if (!meditation || !sound) return null;

  const edit = () => setEditing(requireMember());

  function save(chosen: BedtimePlan, startNow: boolean) {
    setEditing(false);
    updateProfile({
      bedtime: {
        meditationId: chosen.meditation.id,
        soundId: chosen.sound.id,
        timerMin: chosen.timerMin,
      },
    });
    const locked = [chosen.meditation, chosen.sound].find((item) => !isPlayable(item, subscribed));
    if (locked) openPaywall(locked);
    else if (startNow) start(chosen);
  }

  return (
    <NightSky plan={plan}>
      {plan ? (
        <View className="flex-row flex-wrap justify-end gap-2 shrink">
          <Button
            size="sm"
            variant="night"
            label="Change"
            aria-label="Change bedtime"
            onPress={edit}
          />
          <Button size="sm" icon="play" label="Start bedtime" onPress={() => start(plan)} />
        </View>
      ) : (
        <Button size="sm" label="Set up" aria-label="Set up bedtime" onPress={edit} />
      )}
      {editing && (
        <BedtimeSheet
          initial={{ meditation, sound, timerMin: remembered.timerMin }}
          choices={choices}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </NightSky>
  );
}
