import { View } from 'react-native';
import { Bone, Skeleton } from '../ui/skeleton';

export function RowsSkeleton({ rows = 6 }: { rows?: number }) {
  return (
    <Skeleton className="gap-3">
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-xl bg-card p-2">
          <Bone className="size-16 rounded-md" />
          <View className="flex-1 gap-2">
            <Bone className="h-4 w-3/5" />
            <Bone className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
