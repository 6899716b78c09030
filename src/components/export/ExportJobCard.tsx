import { useState } from 'react';
import { View } from 'react-native';

import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useExportRun } from '@/hooks/export/useExportRun';
import { deleteExportJob, hasExportFiles } from '@/services/export/exportFiles';
import { rebuildExport } from '@/services/export/exportJobs';
import { exportJobTable } from '@/services/storage/exportJobRepository';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { ExportJobSummary } from '@/types/export.types';
import type { TaskControl } from '@/types/task.types';
import { formatLocalTime } from '@/utils/localTime';
import { formatCount } from '@/utils/quantities';

import { EXPORT_FORMAT_INFO } from './exportFormatInfo';
import { ExportRunStatus } from './ExportRunStatus';

export function ExportJobCard({ summary }: { summary: ExportJobSummary }) {
  const services = useServices();
  const run = useExportRun();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const formatLabel = EXPORT_FORMAT_INFO[summary.format].label;
  const jobName = `${formatLabel} of ${summary.projectName}`;
  const creationTime = { capturedAt: summary.createdAt, tzOffsetMin: services.getUtcOffsetMin() };
  const isRunning = run.state.phase === 'running';

  async function getJobWithFiles(control: TaskControl) {
    const job = await exportJobTable.getRecord(services.database, summary.id);
    if (await hasExportFiles(services, job)) {
      return job;
    }
    await run.resolveOutdatedStamps(job, control);
    return rebuildExport(services, job, control);
  }

  return (
    <View style={[sharedStyles.card, sharedStyles.stack]}>
      <View style={sharedStyles.row}>
        <View style={sharedStyles.fill}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {summary.projectName}
          </AppText>
          <AppText variant="secondary" color={palette.sky}>
            {formatLabel} · {formatCount(summary.photoCount, 'photo')}
          </AppText>
          <AppText variant="secondary">{formatLocalTime(creationTime, 'd MMM yyyy HH:mm')}</AppText>
          {summary.state === 'failed' && (
            <AppText variant="secondary" color={palette.dangerOnNavy}>
              Not finished. Share it to try again.
            </AppText>
          )}
        </View>
        <IconButton
          label={`Delete ${jobName}`}
          icon="delete-outline"
          color={palette.dangerOnNavy}
          disabled={isRunning}
          onPress={() => setIsDeleteOpen(true)}
        />
        <IconButton
          label={`Share ${jobName}`}
          icon="ios-share"
          disabled={isRunning}
          onPress={() => run.buildAndShare(getJobWithFiles)}
        />
      </View>
      <ExportRunStatus run={run} />
      {isDeleteOpen && (
        <DeleteDialog
          title="Delete this export?"
          message="Its photos stay in the project."
          onDelete={() => deleteExportJob(services, summary.id)}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </View>
  );
}
