import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {hasConflict, type Contribution} from '@/models/contribution';

import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {InlineTag} from '../InlineTag';
import {LabeledButton} from '../LabeledButton';
import {describeContributionStatus} from './contributionText';
import type {ContributionActions} from './useContributionActions';

interface ContributionCardProps {
  contribution: Contribution;
  title: string;
  subtitle: string;
  actions: ContributionActions;
}

export function ContributionCard({
  contribution,
  title,
  subtitle,
  actions,
}: ContributionCardProps): ReactElement {
  const {explanation, ...tagProps} = describeContributionStatus(contribution);
  return (
    <View className="gap-2 rounded-card border border-border p-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AppText variant="headline">{title}</AppText>
          {contribution.label ? (
            <AppText variant="caption">{`“${contribution.label}”`}</AppText>
          ) : null}
        </View>
        <IconButton
          icon={Trash2}
          color="textSecondary"
          label={`Delete contribution for ${contribution.addressText}`}
          onPress={() => actions.openDeleteSheet(contribution)}
          className="-m-3"
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <InlineTag {...tagProps} />
        <AppText variant="caption" color="textSecondary" className="shrink">
          {subtitle}
        </AppText>
      </View>
      {explanation ? <AppText variant="caption">{explanation}</AppText> : null}
      {hasConflict(contribution) && (
        <LabeledButton
          label="Review and resend"
          variant="secondary"
          isCompact
          onPress={() => actions.openResendSheet(contribution)}
          className="mt-1"
        />
      )}
    </View>
  );
}
