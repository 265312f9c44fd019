import type {ReactElement} from 'react';

import {describeBackupProblem} from '@/components/backup/backupMessages';
import {StatusBanner} from '@/components/StatusBanner';
import type {TextActionProps} from '@/components/TextAction';
import {useSettings} from '@/hooks/useSettings';
import {
  listBackupProblems,
  type BackupProblem,
} from '@/models/protectionStatus';

export function BackupProblemBanners({
  actionsByKind,
}: {
  actionsByKind: Partial<Record<BackupProblem['kind'], TextActionProps>>;
}): ReactElement[] {
  return listBackupProblems(useSettings()).map(problem => {
    const {tone, title, description} = describeBackupProblem(problem);
    return (
      <StatusBanner
        key={problem.kind}
        tone={tone}
        title={title}
        message={description}
        action={actionsByKind[problem.kind]}
      />
    );
  });
}
