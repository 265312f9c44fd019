import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';

interface PageHeadingProps {
  stepLabel?: string;
  title: string;
  description: ReactNode;
}

export function PageHeading({
  stepLabel,
  title,
  description,
}: PageHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View>
      {stepLabel ? (
        <AppText variant="label" color="textSecondary">
          {stepLabel}
        </AppText>
      ) : null}
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText color="textSecondary" className="pt-1.5">
        {description}
      </AppText>
    </View>
  );
}
