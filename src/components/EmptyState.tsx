import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';

interface EmptyStateProps {
  /** A `BuildingIllustration` or a large `IconTile`. */
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[330px] items-center gap-4 self-center py-6">
      {illustration}
      <View className="gap-1.5 self-stretch">
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.5}
          className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? (
        <View className="min-w-[220px] max-w-full gap-1">{children}</View>
      ) : null}
    </View>
  );
}
