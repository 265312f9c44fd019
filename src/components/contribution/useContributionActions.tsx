import {useState, type ReactElement} from 'react';

import {DeleteContributionSheet} from '@/modals/DeleteContributionSheet';
import {ResendContributionSheet} from '@/modals/ResendContributionSheet';
import type {Contribution} from '@/models/contribution';

export interface ContributionActions {
  openDeleteSheet: (contribution: Contribution) => void;
  openResendSheet: (contribution: Contribution) => void;
  /** Render these outside the cards, which both actions remove. */
  sheets: ReactElement | null;
}

interface SheetSelection {
  contribution: Contribution;
  openSheet: 'delete' | 'resend' | null;
}

export function useContributionActions(): ContributionActions {
  const [selection, setSelection] = useState<SheetSelection | null>(null);
  const closeSheet = (): void =>
    setSelection(current => current && {...current, openSheet: null});
  return {
    openDeleteSheet: contribution =>
      setSelection({contribution, openSheet: 'delete'}),
    openResendSheet: contribution =>
      setSelection({contribution, openSheet: 'resend'}),
    sheets: selection && (
      <>
        <DeleteContributionSheet
          contribution={selection.contribution}
          isOpen={selection.openSheet === 'delete'}
          onClose={closeSheet}
        />
        <ResendContributionSheet
          contribution={selection.contribution}
          isOpen={selection.openSheet === 'resend'}
          onClose={closeSheet}
        />
      </>
    ),
  };
}
