import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';

import {StatusBanner} from '@/components/StatusBanner';
import {SaveErrorBanner} from '@/components/StorageErrorBanner';
import {containsSensitiveText} from '@/models/sensitiveText';

import type {NoteForm} from '../useNoteForm';

/** Shows only the most urgent notice, because the keyboard leaves room for one. */
export function NoteNotice({form}: {form: NoteForm}): ReactElement | null {
  if (form.errorMessage) {
    return (
      <StatusBanner
        tone="danger"
        message={`This note is too long to save. ${form.errorMessage}`}
      />
    );
  }
  if (form.hasSaveFailed) {
    return <SaveErrorBanner />;
  }
  return containsSensitiveText(form.text) ? (
    <StatusBanner
      tone="warning"
      icon={ShieldAlert}
      message="This looks like a code or password. Don’t keep door codes, passwords or alarm details in notes."
    />
  ) : null;
}
