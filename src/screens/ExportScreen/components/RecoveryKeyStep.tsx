import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {View, type TextStyle} from 'react-native';

import {AppText} from '@/components/AppText';
import {RECOVERY_KEY_FONT_FAMILY} from '@/components/backup/recoveryKeyFont';
import {LabeledButton} from '@/components/LabeledButton';
import {PageHeading} from '@/components/PageHeading';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {StatusBanner} from '@/components/StatusBanner';
import {useServiceContext} from '@/hooks/useServiceContext';
import {useSettings} from '@/hooks/useSettings';
import {splitRecoveryKey} from '@/models/recoveryKey';

const KEY_GROUP_STYLE: TextStyle = {
  fontFamily: RECOVERY_KEY_FONT_FAMILY,
  fontWeight: 'bold',
  letterSpacing: 2,
};

interface RecoveryKeyStepProps {
  recoveryKey: string;
  onConfirm: () => void;
}

export function RecoveryKeyStep({
  recoveryKey,
  onConfirm,
}: RecoveryKeyStepProps): ReactElement {
  const {clipboard} = useServiceContext().platform;
  const {lastExport} = useSettings();
  const [isCopied, setIsCopied] = useState(false);
  const groups = splitRecoveryKey(recoveryKey);

  function copyKey(): void {
    clipboard.copyText(groups.join('-'));
    setIsCopied(true);
  }

  return (
    <>
      <ScreenScrollView contentContainerClassName="gap-5 pt-3">
        <PageHeading
          stepLabel="Step 1 of 2"
          title={lastExport ? 'Save this new key' : 'Save your recovery key'}
          description="Each export has its own key, shown only once. Without it nobody can open the file, not even us."
        />
        <View className="gap-4 rounded-card bg-surfaceMuted p-4">
          <View className="flex-row flex-wrap justify-center">
            {groups.map((group, index) => (
              <AppText
                key={index}
                // Spaces make a screen reader spell the group out.
                aria-label={[...group].join(' ')}
                variant="title"
                className="min-w-[33%] px-1 py-[7px] text-center"
                style={KEY_GROUP_STYLE}>
                {group}
              </AppText>
            ))}
          </View>
          <LabeledButton
            label={isCopied ? 'Copied' : 'Copy key'}
            icon={isCopied ? Check : Copy}
            variant="raised"
            isCompact
            onPress={copyKey}
          />
        </View>
        <StatusBanner
          tone="warning"
          icon={KeyRound}
          message={
            isCopied
              ? 'Now paste the key somewhere apart from the file, such as a password manager.'
              : 'Keep the key apart from the file, such as in a password manager or on paper.'
          }
        />
      </ScreenScrollView>
      <ScreenFooter>
        <LabeledButton label="I saved it" onPress={onConfirm} />
      </ScreenFooter>
    </>
  );
}
