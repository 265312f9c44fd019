import type {ReactElement} from 'react';

import {AppText} from '@/components/AppText';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {ModalSheet} from '@/modals/ModalSheet';

export const REQUIREMENT_TEXTS = {
  account: {
    title: 'Sign in to contribute',
    description:
      'To share or confirm an entrance, sign in with your email. Other users never see it.',
  },
  connection: {
    title: 'Contributing needs a connection',
    description:
      'Try again when you’re back online. You can set your own entrance now and share it later.',
  },
  providerAddress: {
    title: 'No community pins here',
    description:
      'You added this place yourself, so it stays private. Community pins belong to addresses found in Search.',
  },
};

export type Requirement = keyof typeof REQUIREMENT_TEXTS;

interface RequirementSheetProps {
  requirement: Requirement;
  isOpen: boolean;
  onClose: () => void;
  onSignIn: () => void;
}

/** Explains what is missing for a contribution. */
export function RequirementSheet({
  requirement,
  isOpen,
  onClose,
  onSignIn,
}: RequirementSheetProps): ReactElement {
  const {title, description} = REQUIREMENT_TEXTS[requirement];
  return (
    <ModalSheet isOpen={isOpen} title={title} onClose={onClose}>
      <ScreenScrollView>
        <AppText color="textSecondary">{description}</AppText>
      </ScreenScrollView>
      <ScreenFooter>
        {requirement === 'account' ? (
          <LabeledButton label="Sign in" onPress={onSignIn} />
        ) : (
          <LabeledButton label="Got it" variant="secondary" onPress={onClose} />
        )}
      </ScreenFooter>
    </ModalSheet>
  );
}
