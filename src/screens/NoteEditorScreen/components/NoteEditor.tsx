import {useNavigation} from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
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
import {StatusBanner} from '@/components/StatusBanner';
import {DiscardChangesGuard} from '@/modals/DiscardChangesGuard';
import {getDefaultPlaceName} from '@/models/addressFormats';
import {formatDateTime} from '@/models/dateFormats';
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

  return (
    <ScreenContainer>
      <ScreenHeader title="Private note" isModal />
      <View className="flex-1 gap-2.5 px-gutter">
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {details?.place.customName ?? getDefaultPlaceName(address)}
        </AppText>
        <AppTextInput
          aria-label="Private note"
          placeholder="Where to park, which bell to ring, who to ask for"
          value={form.text}
          onChangeText={form.changeText}
          autoFocus
          multiline
          className="flex-1 align-top text-[18px] leading-7"
        />
      </View>
      <ScreenFooter>
        {form.text === recoveredDraft?.text && (
          <StatusBanner
            tone="personal"
            icon={FilePen}
            message={`Draft recovered from ${formatDateTime(recoveredDraft.updatedAt)}`}
          />
        )}
        <NoteNotice form={form} />
        <View className="flex-row items-center gap-1.5">
          <AppIcon icon={Lock} color="textSecondary" size={14} />
          <AppText variant="caption" color="textSecondary" className="flex-1">
            Never shared with the community
          </AppText>
          <CharacterCounter
            text={form.text}
            maxCharacterCount={MAX_NOTE_LENGTH}
          />
        </View>
        <LabeledButton
          label="Save note"
          isLoading={form.isSaving}
          isDisabled={savedText === '' && form.text.trim() === ''}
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
