import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';
import {showSaveErrorToast, showToast} from '@/components/showToast';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {useSettings} from '@/hooks/useSettings';
import {ConfirmationSheet} from '@/modals/ConfirmationSheet';
import {signOut} from '@/services/account/accountService';

import {DeleteAccountSheet} from './DeleteAccountSheet';

export function AccountSection(): ReactElement {
  const {email, backupEnabled} = useSettings();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const signOutMutation = useServiceMutation(signOut, {
    onSuccess: () => showToast('Signed out'),
    onError: showSaveErrorToast,
  });
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <View className="pt-2">
      <SectionHeading title={email ?? 'Account'} />
      <ListRow
        icon={LogOut}
        title="Sign out"
        subtitle="Your places stay on this phone"
        accessory={null}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon={UserX}
        title="Delete account and cloud data"
        accessory={null}
        isDestructive
        onPress={() => setOpenSheet('delete')}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'signOut'}
        title="Sign out?"
        message={
          backupEnabled
            ? 'Backup turns off until you sign in and turn it on again. Your places stay on this phone, and earlier backups stay in your account.'
            : 'Your places stay on this phone.'
        }
        confirmLabel="Sign out"
        isConfirming={signOutMutation.isPending}
        onCancel={closeSheet}
        onConfirm={signOutMutation.mutate}
      />
      <DeleteAccountSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </View>
  );
}
