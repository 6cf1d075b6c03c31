import { dayPartAt } from '@fernhour/domain';
import { View } from 'react-native';
import { BedtimeShortcut } from '@components/bedtime/BedtimeShortcut';
import { useColumns } from '@components/catalogue/useColumns';
import { RoutinePicker } from '@components/routine/RoutinePicker';
import { LoadFailed, StateView } from '@components/StateView';
import { Button } from '@components/ui/button';
import { Bone, Skeleton } from '@components/ui/skeleton';
import { useWide } from '@hooks/useWide';
import { go } from '@navigation/navigate';
import { refreshCatalogue, useCatalogue } from '@store/catalogue';
import { Categories } from './Categories';
import { Continue } from './Continue';
import { Recommendations } from './Recommendations';
import { Wanted } from './Wanted';
import { YourWeek } from './YourWeek';

function Bones({ count, className }: { count: number; className: string }) {
  return (
    <View className="flex-row gap-2.5">
      {Array.from({ length: count }, (_, index) => (
        <Bone key={index} className={`flex-1 ${className}`} />
      ))}
    </View>
  );
}

/** All of Home that depends on the catalogue. */
export function Suggestions({ hour }: { hour: number }) {
  const { status, content, recipes } = useCatalogue();
  const wide = useWide();
  const sideBySide = useColumns(440) > 1;

  if (status === 'loading') {
    return (
      <Skeleton className="gap-6">
        {!wide && <Bones count={5} className="mb-5 h-15 rounded-lg" />}
        <Bones count={sideBySide ? 2 : 1} className="h-44 rounded-xl" />
        <Bone className="h-5 w-36" />
        <Bones count={wide ? 4 : 2} className="-mt-3 h-52 rounded-xl" />
      </Skeleton>
    );
  }
  if (status === 'failed') return <LoadFailed what="the library" onRetry={refreshCatalogue} />;
  if (content.length + recipes.length === 0) {
    return (
      <StateView
        icon="leaf-outline"
        title="The library is still growing"
        message="Sessions and recipes appear here as soon as they are published."
      />
    );
  }
  return (
    <>
      {!wide && <Categories />}
      <Wanted />
      <BedtimeShortcut />
      <Continue />
      <View className="flex-row gap-3">
        <RoutinePicker className="flex-1">
          <Button label="Plan my routine" onPress={() => go('Routine')} />
        </RoutinePicker>
        {sideBySide && <YourWeek className="w-80" />}
      </View>
      <Recommendations dayPart={dayPartAt(hour)} afterFirst={!sideBySide && <YourWeek />} />
    </>
  );
}
