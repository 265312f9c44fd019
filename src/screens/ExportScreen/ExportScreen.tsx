import {useNavigation} from '@react-navigation/native';
import FileLock from 'lucide-react-native/icons/file-lock';
import {useEffect, type ReactElement} from 'react';
import {match} from 'ts-pattern';

import {describeFailure} from '@/components/backup/backupMessages';
import {BackupProgressBar} from '@/components/backup/BackupProgressBar';
import {CenteredNotice} from '@/components/backup/CenteredNotice';
import {LabeledButton} from '@/components/LabeledButton';
import {ScreenContainer} from '@/components/ScreenContainer';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useProgressMutation} from '@/hooks/useProgressMutation';
import {prepareExport} from '@/services/backup/exportService';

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
          <CenteredNotice
            icon={FileLock}
            tone="danger"
            title="Could not create the export"
            message={describeFailure(error)}>
            <LabeledButton label="Try again" onPress={startExport} />
          </CenteredNotice>
        ))
        .otherwise(() => (
          <CenteredNotice
            icon={FileLock}
            tone="personal"
            title="Preparing your export"
            message="It is encrypted here, on this phone.">
            <BackupProgressBar progress={progress ?? {stage: 'reading'}} />
          </CenteredNotice>
        ))}
    </ScreenContainer>
  );
}
