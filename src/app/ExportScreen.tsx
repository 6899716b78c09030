import { View } from 'react-native';

import { ExportRunStatus } from '@/components/export/ExportRunStatus';
import { FormatSection } from '@/components/export/FormatSection';
import { ReportSection } from '@/components/export/ReportSection';
import { ScopeSection } from '@/components/export/ScopeSection';
import { Button } from '@/components/shared/Button';
import { Callout } from '@/components/shared/Callout';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { Page } from '@/components/shared/Page';
import { NOTHING_TO_EXPORT_MESSAGE } from '@/constants/export';
import { useExportForm } from '@/hooks/export/useExportForm';
import { sharedStyles } from '@/theme/sharedStyles';
import type { ScreenProps } from '@/types/navigation.types';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { choices, changeChoices, photoCount, run, handleCreate } = useExportForm(route.params);
  return (
    <Page title="Export">
      <FormScrollView>
        <ScopeSection
          scope={choices.scope}
          selectedPhotoIds={route.params.selectedPhotoIds}
          photoCount={photoCount}
          onChange={(scope) => changeChoices({ scope })}
        />
        <FormatSection choices={choices} onChange={changeChoices} />
        {choices.format === 'pdf' && <ReportSection options={choices} onChange={changeChoices} />}
      </FormScrollView>
      <View style={sharedStyles.bottomBar}>
        {photoCount === 0 ? (
          <Callout severity="warning" message={NOTHING_TO_EXPORT_MESSAGE} />
        ) : (
          <ExportRunStatus run={run} />
        )}
        {run.state.phase !== 'running' && (
          <Button
            variant="primary"
            icon="ios-share"
            label="Create and share"
            disabled={photoCount === 0}
            onPress={handleCreate}
          />
        )}
      </View>
    </Page>
  );
}
