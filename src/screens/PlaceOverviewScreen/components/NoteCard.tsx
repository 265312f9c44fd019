import FilePen from 'lucide-react-native/icons/file-pen';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppIcon} from '@/components/AppIcon';
import {AppText} from '@/components/AppText';
import {InlineTag} from '@/components/InlineTag';
import {ListRow} from '@/components/ListRow';
import {TextAction} from '@/components/TextAction';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {formatDate} from '@/models/dateFormats';
import type {PrivateNote} from '@/models/privateNote';

const EMPTY_ROW_PROPS = {
  icon: StickyNote,
  title: 'Add a private note',
  accessory: <AppIcon icon={Plus} />,
};
const DRAFT_ROW_PROPS = {
  icon: FilePen,
  title: 'Finish your note',
  subtitle: 'Unsaved draft',
};

interface NoteCardProps {
  note: PrivateNote | null;
  hasDraft: boolean;
  onEdit: () => void;
}

export function NoteCard({
  note,
  hasDraft,
  onEdit,
}: NoteCardProps): ReactElement {
  // In a compact window, the date follows the text, so that the first line shows without scrolling.
  const isCompact = useIsCompactWindow();
  if (!note) {
    return (
      <ListRow
        {...(hasDraft ? DRAFT_ROW_PROPS : EMPTY_ROW_PROPS)}
        onPress={onEdit}
        className="rounded-card border-b-0 bg-surfaceMuted px-4"
      />
    );
  }
  const editDate = (
    <AppText variant="caption" color="textSecondary">
      {`Edited ${formatDate(note.updatedAt)}`}
    </AppText>
  );
  return (
    <View className="gap-1.5 rounded-card bg-surfaceMuted px-4 py-3.5">
      <View className="flex-row items-center gap-1.5 pr-14">
        <AppIcon icon={Lock} color="textSecondary" size={14} />
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          <AppText variant="label" color="textSecondary">
            Private note
          </AppText>
          {!isCompact && editDate}
        </View>
      </View>
      {hasDraft && (
        <InlineTag icon={FilePen} tone="warning" label="Unsaved draft" />
      )}
      <AppText selectable>{note.text}</AppText>
      {isCompact && editDate}
      {/* Last, so that the note does not cover a part of its touch target. */}
      <View className="absolute right-1 top-0 px-3 py-3.5">
        <TextAction
          label="Edit"
          accessibilityLabel="Edit note"
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
