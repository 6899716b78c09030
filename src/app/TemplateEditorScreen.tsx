import { useCallback } from 'react';

import { LoadingPage } from '@/components/shared/LoadingPage';
import { TemplateEditor } from '@/components/template/editor/TemplateEditor';
import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { templateTable } from '@/services/storage/templateRepository';
import { copyDefaultTemplate } from '@/services/template/templateEditing';
import type { ScreenProps } from '@/types/navigation.types';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const { templateId } = route.params;
  const title = templateId ? 'Edit template' : 'New template';
  const query = useLiveQuery(
    useCallback(
      (executor) =>
        templateId ? templateTable.getRecord(executor, templateId) : copyDefaultTemplate(executor),
      [templateId],
    ),
  );
  if (!query.data) {
    return <LoadingPage title={title} query={query} />;
  }
  return <TemplateEditor title={title} initialTemplate={query.data} />;
}
