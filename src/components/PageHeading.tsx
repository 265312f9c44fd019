import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';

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
  const titleVariant = useIsCompactWindow() ? 'title' : 'display';
  return (
    <View>
      {stepLabel ? (
        <AppText variant="label" color="textSecondary">
          {stepLabel}
        </AppText>
      ) : null}
      <AppText
        role="heading"
        variant={titleVariant}
        maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText color="textSecondary" className="pt-1.5">
        {description}
      </AppText>
    </View>
  );
}
