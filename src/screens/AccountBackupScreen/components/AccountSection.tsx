import type {UseMutationResult} from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {SectionHeading} from '@/components/SectionHeading';
import {useSettings} from '@/hooks/useSettings';

import {DeleteAccountSheet} from './DeleteAccountSheet';
import {SignOutSheet} from './SignOutSheet';

export function AccountSection({
  deleteMutation,
}: {
  deleteMutation: UseMutationResult<void, Error, void>;
}): ReactElement {
  const {email} = useSettings();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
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
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet
        isOpen={openSheet === 'delete'}
        deleteMutation={deleteMutation}
        onClose={closeSheet}
      />
    </View>
  );
}
