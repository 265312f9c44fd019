import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {mergeClassNames} from '@/theme/mergeClassNames';
import {useThemeColors} from '@/theme/useTheme';

import {AppIcon} from './AppIcon';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {IconButton} from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Disables the field, in colors for the blue header. */
  isLocked?: boolean;
  isLoading?: boolean;
}

export function SearchField({
  label,
  isLocked = false,
  isLoading = false,
  className,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const colors = useThemeColors();
  const hintColor = isLocked ? 'onHeaderMuted' : 'textSecondary';
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2.5 rounded-control bg-control pl-4',
        className,
        isLocked && 'bg-onFill/10',
      )}>
      {isLoading ? (
        <ActivityIndicator aria-label="Searching" color={colors.personal} />
      ) : (
        <AppIcon icon={isLocked ? Lock : Search} color={hintColor} size={20} />
      )}
      <AppTextInput
        aria-label={label}
        aria-disabled={isLocked}
        editable={!isLocked}
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors[hintColor]}
        className="min-h-12 flex-1 self-stretch"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear text"
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
