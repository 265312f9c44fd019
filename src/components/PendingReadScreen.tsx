import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ScreenContainer} from './ScreenContainer';
import {ScreenHeader} from './ScreenHeader';
import {ReadErrorBanner} from './StorageErrorBanner';

interface PendingReadScreenProps {
  title: string;
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** Replaces a screen until its SQLite read succeeds: blank while it runs, with Retry if it fails. */
export function PendingReadScreen({
  title,
  query,
}: PendingReadScreenProps): ReactElement {
  return (
    <ScreenContainer>
      {query.isError && (
        <>
          <ScreenHeader title={title} />
          <View className="px-gutter">
            <ReadErrorBanner onRetry={query.refetch} />
          </View>
        </>
      )}
    </ScreenContainer>
  );
}
