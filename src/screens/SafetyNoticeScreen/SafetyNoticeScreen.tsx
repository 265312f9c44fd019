import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {BuildingIllustration} from '@/components/BuildingIllustration';
import {LabeledButton} from '@/components/LabeledButton';
import {LightStatusBar} from '@/components/LightStatusBar';
import {SafetyRuleList} from '@/components/SafetyRuleList';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenFooter} from '@/components/ScreenFooter';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {showSaveErrorToast} from '@/components/showToast';
import {useIsCompactWindow} from '@/hooks/useIsCompactWindow';
import {useServiceMutation} from '@/hooks/useServiceMutation';
import {saveSettings} from '@/services/settingsService';

export function SafetyNoticeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();
  const saveMutation = useServiceMutation(saveSettings, {
    onError: showSaveErrorToast,
  });
  return (
    <ScreenContainer isUnderStatusBar>
      <LightStatusBar />
      <View className="flex-1 bg-header" style={{paddingTop: insets.top}}>
        {!isCompact && (
          <View className="items-center pb-5 pt-11">
            <BuildingIllustration width={240} isOnHeader />
          </View>
        )}
        <View className="mt-2 flex-1 overflow-hidden rounded-t-panel bg-surface">
          <ScreenScrollView contentContainerClassName="pt-6">
            <AppText variant="label" color="personal">
              Doormark
            </AppText>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              maxFontSizeMultiplier={1.5}
              className="pb-5">
              Find the right door, every time you return
            </AppText>
            <SafetyRuleList />
          </ScreenScrollView>
        </View>
      </View>
      <ScreenFooter>
        {!isCompact && (
          <AppText
            variant="caption"
            color="textSecondary"
            className="text-center">
            No account needed.
          </AppText>
        )}
        <LabeledButton
          label="I understand"
          isLoading={saveMutation.isPending}
          onPress={() => saveMutation.mutate({safetyAcknowledged: true})}
        />
      </ScreenFooter>
    </ScreenContainer>
  );
}
