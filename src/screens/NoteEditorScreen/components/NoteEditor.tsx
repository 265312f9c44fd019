import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {AppTextInput} from '@/components/AppTextInput';
import {CharacterCounter} from '@/components/CharacterCounter';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import {getDefaultPlaceName} from '@/models/addressFormats';
import type {NoteDraft} from '@/models/noteDraft';
import type {PlaceDetails} from '@/models/placeViews';
import {MAX_NOTE_LENGTH} from '@/models/privateNote';
import type {PlaceAddress} from '@/models/savedPlace';

import {useNoteForm} from '../useNoteForm';
import {NoteNotice} from './NoteNotice';

interface NoteEditorProps {
  address: PlaceAddress;
  details: PlaceDetails | null;
  draft: NoteDraft | null;
}

export function NoteEditor({
  address,
  details,
  draft,
}: NoteEditorProps): ReactElement {
  const navigation = useNavigation();
  // In a short window, the keyboard and a warning leave little room for the text.
  const isCompact = useIsCompactWindow();
  // Both records change while the editor is open, through its own writes.
  const [savedText] = useState(details?.note?.text ?? '');
  const [recoveredDraft] = useState(draft);
  const form = useNoteForm({
    address,
    savedText,
    initialText: recoveredDraft?.text ?? savedText,
  });

  useEffect(() => {
    if (form.isSaved) {
      navigation.goBack();
    }
  }, [form.isSaved, navigation]);

  const isEmpty = form.text.trim() === '';
  const isRemoval = isEmpty && savedText !== '';
  const counter = (
    <CharacterCounter text={form.text} maxCharacterCount={MAX_NOTE_LENGTH} />
  );
  return (
    <ScreenContainer>
      <ScreenHeader
        title="Private note"
        isModal
        accessory={isCompact && counter}
      />
      <View className="min-h-16 flex-1 gap-2.5 px-gutter">
        {!isCompact && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {details?.place.customName ?? getDefaultPlaceName(address)}
          </AppText>
        )}
        <AppTextInput
          aria-label="Private note"
          placeholder="Where to park, which bell to ring, who to ask for"
          value={form.text}
          onChangeText={form.changeText}
          autoFocus
          multiline
          textAlignVertical="top"
          className="flex-1 text-[18px] leading-7"
        />
      </View>
      <ScreenScrollView
        className="grow-0"
        contentContainerClassName="pb-0.5 pt-1">
        <NoteNotice
          form={form}
          isDraftRecovered={form.text === recoveredDraft?.text}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {!isCompact && (
          <View className="flex-row items-center gap-1.5">
            <AppIcon icon={Lock} color="textSecondary" size={14} />
            <AppText variant="caption" color="textSecondary" className="flex-1">
              Never shared with the community
            </AppText>
            {counter}
          </View>
        )}
        <LabeledButton
          label={isRemoval ? 'Remove note' : 'Save note'}
          variant={isRemoval ? 'danger' : 'primary'}
          isLoading={form.isSaving}
          isDisabled={isEmpty && !isRemoval}
          onPress={form.submitNote}
        />
      </ScreenFooter>
      <DiscardChangesGuard
        hasChanges={form.hasChanges}
        message={
          savedText
            ? 'What you changed is lost. The saved note stays as it was.'
            : 'What you typed is not saved.'
        }
        onDiscard={form.discardDraft}
      />
    </ScreenContainer>
  );
}
