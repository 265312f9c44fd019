import type {ReactElement} from 'react';

import {countCharacters, formatNumber, sanitizeText} from '@/models/text';

import {AppText} from './AppText';

interface CharacterCounterProps {
  text: string;
  maxCharacterCount: number;
}

export function CharacterCounter({
  text,
  maxCharacterCount,
}: CharacterCounterProps): ReactElement {
  const characterCount = countCharacters(sanitizeText(text));
  const isOverLimit = characterCount > maxCharacterCount;
  return (
    <AppText
      maxFontSizeMultiplier={1.3}
      variant={isOverLimit ? 'label' : 'caption'}
      color={isOverLimit ? 'danger' : 'textSecondary'}>
      {`${formatNumber(characterCount)} / ${formatNumber(maxCharacterCount)}`}
    </AppText>
  );
}
