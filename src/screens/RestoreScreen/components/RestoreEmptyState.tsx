import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {
  CenteredNotice,
  type CenteredNoticeProps,
} from '@/components/backup/CenteredNotice';
import {
  LabeledButton,
  type LabeledButtonProps,
} from '@/components/LabeledButton';

/** Explains why no backup is listed. Import needs neither an account nor a connection. */
export function RestoreEmptyState({
  action,
  ...noticeProps
}: CenteredNoticeProps & {action?: LabeledButtonProps}): ReactElement {
  const navigation = useNavigation();
  return (
    <CenteredNotice {...noticeProps}>
      {action && <LabeledButton {...action} />}
      <LabeledButton
        label="Import from a file"
        variant="link"
        onPress={() => navigation.navigate('Import')}
      />
    </CenteredNotice>
  );
}
