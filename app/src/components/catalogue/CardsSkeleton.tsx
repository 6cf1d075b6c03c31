import { View } from 'react-native';
import { Bone, Skeleton } from '../ui/skeleton';
import { useCardColumns } from './useColumns';

/** The shape of a filtered list: chips above cards. */
export function CardsSkeleton() {
  const columns = useCardColumns();
  return (
    <Skeleton className="gap-5">
      <View className="flex-row gap-2">
        <Bone className="h-9 w-20 rounded-full" />
        <Bone className="h-9 w-24 rounded-full" />
        <Bone className="h-9 w-20 rounded-full" />
      </View>
      <View className="-m-1.5 flex-row flex-wrap">
        {Array.from({ length: columns * 3 }, (_, index) => (
          <View key={index} className="p-1.5" style={{ width: `${99.9 / columns}%` }}>
            <View className="overflow-hidden rounded-xl bg-card">
              <View className="bg-border" style={{ aspectRatio: 1.5 }} />
              <View className="gap-2 p-3">
                <Bone className="h-4 w-4/5" />
                <Bone className="h-3 w-1/2" />
              </View>
            </View>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
