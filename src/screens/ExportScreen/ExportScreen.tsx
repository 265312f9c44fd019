import {useNavigation} from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import {useEffect, type ReactElement} from 'react';
import {match} from 'ts-pattern';

import {BackupProgressBar} from '@/components/backup/BackupProgressBar';
import {CenteredNotice} from '@/components/backup/CenteredNotice';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useProgressMutation} from '@/hooks/useProgressMutation';
import {prepareExport} from '@/services/backup/exportService';

import {ExportFailure} from './components/ExportFailure';
import {ExportSteps} from './components/ExportSteps';

export function ExportScreen(): ReactElement {
  const navigation = useNavigation();
  const exportMutation = useProgressMutation((context, _: void, controls) =>
    prepareExport(context, controls),
  );
  const {mutate: startExport, progress} = exportMutation;
  useEffect(() => startExport(), [startExport]);

  return (
    <ScreenContainer>
      <ScreenHeader title="Export" isModal />
      {match(exportMutation)
        .with({status: 'success', data: {placeCount: 0}}, () => (
          <CenteredNotice
            icon={FileLock}
            tone="neutral"
            title="Nothing to export yet"
            message="Save a place first. An export holds your places, entrance pins and notes.">
            <LabeledButton
              label="Search an address"
              onPress={() =>
                navigation.navigate('Tabs', {screen: 'Search'}, {pop: true})
              }
            />
          </CenteredNotice>
        ))
        .with({status: 'success'}, ({data}) => (
          <ExportSteps preparedExport={data} />
        ))
        .with({status: 'error'}, ({error}) => (
          <ExportFailure error={error} onRetry={startExport} />
        ))
        .otherwise(() => (
          <CenteredNotice
            icon={FileLock}
            tone="personal"
            title="Preparing your export"
            message="It is encrypted here, on this phone.">
            <BackupProgressBar operation="export" progress={progress} />
          </CenteredNotice>
        ))}
    </ScreenContainer>
  );
}
