import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {hasConflict, type Contribution} from '@/models/contribution';
import {formatCompactDate} from '@/models/dateFormats';

import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {InlineTag} from '../InlineTag';
import {LabeledButton} from '../LabeledButton';
import {TONE_STYLES} from '../tones';
import {describeContributionStatus} from './contributionText';
import type {ContributionActions} from './useContributionActions';

const KIND_NAMES = {
  new: 'New entrance',
  correction: 'Correction',
  confirmation: 'Confirmation',
};

interface ContributionCardProps {
  contribution: Contribution;
  isAddressVisible?: boolean;
  actions: ContributionActions;
}

export function ContributionCard({
  contribution,
  isAddressVisible = false,
  actions,
}: ContributionCardProps): ReactElement {
  const {addressText, createdAt, kind, label} = contribution;
  const {explanation, ...tagProps} = describeContributionStatus(contribution);
  return (
    <View className="gap-1 rounded-card border border-border px-4 py-3.5">
      <View className="flex-row items-start gap-4">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <InlineTag {...tagProps} />
          <AppText variant="caption" color="textSecondary" className="shrink">
            {`${KIND_NAMES[kind]} · ${formatCompactDate(createdAt)}`}
          </AppText>
        </View>
        <IconButton
          icon={Trash2}
          color="textSecondary"
          label={`Delete contribution for ${addressText}`}
          onPress={() => actions.openDeleteSheet(contribution)}
          className="-m-3"
        />
      </View>
      {isAddressVisible && <AppText variant="headline">{addressText}</AppText>}
      {label ? <AppText variant="caption">{`“${label}”`}</AppText> : null}
      {explanation ? (
        <AppText variant="caption" color={TONE_STYLES[tagProps.tone].color}>
          {explanation}
        </AppText>
      ) : null}
      {hasConflict(contribution) && (
        <LabeledButton
          label="Review and resend"
          variant="secondary"
          isCompact
          onPress={() => actions.openResendSheet(contribution)}
          className="mt-2"
        />
      )}
    </View>
  );
}
