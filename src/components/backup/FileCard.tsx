import FileLock from 'lucide-react-native/icons/file-lock';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {IconTile} from '../IconTile';

interface FileCardProps {
  name: string;
  details: string;
  accessory?: ReactNode;
}

export function FileCard({
  name,
  details,
  accessory,
}: FileCardProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surfaceMuted p-4">
      <IconTile icon={FileLock} tone="personal" />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}
