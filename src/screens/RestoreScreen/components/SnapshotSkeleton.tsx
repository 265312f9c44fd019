import type {ReactElement} from 'react';
import {View} from 'react-native';

export function SnapshotSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border-b border-border py-3.5">
      <View className="h-[22px] w-[22px] rounded-full bg-control" />
      <View className="flex-1 gap-2">
        <View className="h-4 w-1/2 rounded-md bg-control" />
        <View className="h-3 w-1/4 rounded-md bg-control" />
      </View>
    </View>
  );
}
