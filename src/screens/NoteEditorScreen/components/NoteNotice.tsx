import FilePen from 'lucide-react-native/icons/file-pen';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {containsSensitiveText} from '@/models/sensitiveText';

import type {NoteForm} from '../useNoteForm';

interface NoteNoticeProps {
  form: NoteForm;
  isDraftRecovered: boolean;
}

/** Shows only the most urgent notice, because the keyboard leaves room for one. */
export function NoteNotice({
  form,
  isDraftRecovered,
}: NoteNoticeProps): ReactElement | null {
  const isCompact = useIsCompactWindow();
  if (form.errorMessage) {
    return (
      <StatusBanner
        isCompact={isCompact}
        tone="danger"
        message={`This note is too long to save. ${form.errorMessage}`}
      />
    );
  }
  if (form.hasSaveFailed) {
    return <SaveErrorBanner />;
  }
  if (containsSensitiveText(form.text)) {
    return (
      <StatusBanner
        isCompact={isCompact}
        tone="warning"
        icon={ShieldAlert}
        message="This looks like a code or password. Don’t keep door codes, passwords or alarm details in notes."
      />
    );
  }
  if (form.hasDraftWriteFailed && form.hasChanges) {
    return (
      <StatusBanner
        isCompact={isCompact}
        tone="warning"
        icon={FilePen}
        message="Could not keep a draft. Save your note before you leave the app."
      />
    );
  }
  return isDraftRecovered ? (
    <StatusBanner
      isCompact={isCompact}
      tone="personal"
      icon={FilePen}
      message="Draft recovered. Not saved yet."
    />
  ) : null;
}
