import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';

import {showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {noteTextSchema} from '@/models/privateNote';
import type {PlaceAddress} from '@/models/savedPlace';
import {sanitizeText} from '@/models/text';
import {saveNote} from '@/services/noteService';

import {NOTE_MUTATION_SCOPE, useDraftAutosave} from './useDraftAutosave';

const noteFormSchema = z.object({text: noteTextSchema});

interface NoteFormOptions {
  address: PlaceAddress;
  savedText: string;
  initialText: string;
}

export interface NoteForm {
  text: string;
  errorMessage: string | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  hasSaveFailed: boolean;
  hasDraftWriteFailed: boolean;
  changeText: (text: string) => void;
  submitNote: () => void;
  discardDraft: () => void;
}

export function useNoteForm({
  address,
  savedText,
  initialText,
}: NoteFormOptions): NoteForm {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {text: initialText},
    mode: 'onChange',
  });
  const {field, fieldState} = useController({control, name: 'text'});
  const autosave = useDraftAutosave(address);
  const saveMutation = useServiceMutation(saveNote, {
    scope: NOTE_MUTATION_SCOPE,
    onSuccess: (_, {text}) => showToast(text ? 'Note saved' : 'Note removed'),
  });
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;

  function changeText(text: string): void {
    // The keyboard can commit an autocorrection after Save, which would leave a draft.
    if (isSaving) {
      return;
    }
    field.onChange(text);
    if (saveMutation.isError) {
      saveMutation.reset();
    }
    if (sanitizeText(text) === savedText) {
      autosave.discardDraft();
    } else {
      autosave.scheduleWrite(text);
    }
  }

  return {
    text: field.value,
    errorMessage: fieldState.error?.message,
    hasChanges:
      !saveMutation.isSuccess && sanitizeText(field.value) !== savedText,
    isSaving,
    isSaved: saveMutation.isSuccess,
    hasSaveFailed: saveMutation.isError,
    hasDraftWriteFailed: autosave.hasWriteFailed,
    changeText,
    submitNote: handleSubmit(({text}) => {
      autosave.flushWrite();
      saveMutation.mutate({address, text});
    }),
    discardDraft: autosave.discardDraft,
  };
}
