import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';

import {InfoRow} from '@/components/InfoRow';
import {SafetyRuleList} from '@/components/SafetyRuleList';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SectionHeading} from '@/components/SectionHeading';

import {PRIVACY_TOPICS} from './privacyTopics';

export function SafetyPrivacyScreen(): ReactElement {
  return (
    <ScreenContainer>
      <ScreenHeader title="Safety and privacy" />
      <ScreenScrollView contentContainerClassName="gap-2 pb-8">
        <SectionHeading title="On the job" />
        <SafetyRuleList />
        {PRIVACY_TOPICS.map(({title, rows}) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <View className="gap-5">
              {rows.map(row => (
                <InfoRow key={row.title} {...row} />
              ))}
            </View>
          </Fragment>
        ))}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
