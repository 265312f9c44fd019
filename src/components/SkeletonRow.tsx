import type {ReactElement} from 'react';
import {View} from 'react-native';

/** The loading shape of a row with an icon tile and three lines of text. */
export function SkeletonRow(): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-3 py-3">
      <View className="h-11 w-11 rounded-control bg-control" />
      <View className="flex-1 gap-2.5 py-0.5">
        <View className="h-4 w-1/2 rounded-md bg-control" />
        <View className="h-3 w-2/5 rounded-md bg-control" />
        <View className="h-4 w-3/4 rounded-md bg-control" />
      </View>
    </View>
  );
}
