import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ContributionCard} from '@/components/contribution/ContributionCard';
import {useContributionActions} from '@/components/contribution/useContributionActions';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ReadErrorBanner} from '@/components/StorageErrorBanner';
import {useContributions} from '@/hooks/useContributions';

import {NoContributions} from './components/NoContributions';

export function MyContributionsScreen(): ReactElement {
  const {data: contributions, isError, refetch} = useContributions();
  const actions = useContributionActions();
  return (
    <ScreenContainer>
      <ScreenHeader title="My contributions" />
      {isError && (
        <View className="px-gutter pb-3">
          <ReadErrorBanner onRetry={refetch} />
        </View>
      )}
      {contributions?.length === 0 && <NoContributions />}
      {contributions && contributions.length > 0 && (
        <FlashList
          data={contributions}
          keyExtractor={({id}) => id}
          maintainVisibleContentPosition={{disabled: true}}
          ListHeaderComponent={
            <AppText
              variant="caption"
              color="textSecondary"
              className="px-gutter pb-3">
              Made on this phone. Other users see only the pin and its label,
              never who shared it.
            </AppText>
          }
          renderItem={({item: contribution}) => (
            <View className="px-gutter pb-3">
              <ContributionCard
                contribution={contribution}
                isAddressVisible
                actions={actions}
              />
            </View>
          )}
        />
      )}
      {actions.sheets}
    </ScreenContainer>
  );
}
