import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { deleteProject } from '@/services/project/projectDeletion';
import { saveProject } from '@/services/project/projectEditing';
import { showToast } from '@/stores/toastStore';
import type { Project, ProjectFieldErrors, ProjectFields } from '@/types/project.types';

const EMPTY_FIELDS: ProjectFields = { name: '', description: '', siteRef: '' };
const FIELD_NAMES = ['name', 'description', 'siteRef'] as const;

/** Edits `project`, or creates one when it is null. */
export function useProjectForm(project: Project | null) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { runAction, isRunning: isSaving } = useAction();
  const storedFields = project ?? EMPTY_FIELDS;
  const [fields, setFields] = useState(storedFields);
  const [fieldErrors, setFieldErrors] = useState<ProjectFieldErrors>({});
  const leaveGuard = useLeaveGuard(FIELD_NAMES.some((name) => fields[name] !== storedFields[name]));

  function getFieldProps(fieldName: keyof ProjectFields) {
    return {
      value: fields[fieldName],
      error: fieldErrors[fieldName],
      onChangeText(text: string) {
        setFields((currentFields) => ({ ...currentFields, [fieldName]: text }));
        setFieldErrors((currentErrors) => ({ ...currentErrors, [fieldName]: undefined }));
      },
    };
  }

  async function saveAndLeave() {
    const result = await saveProject(services, fields, project?.id);
    if ('fieldErrors' in result) {
      setFieldErrors(result.fieldErrors);
      return;
    }
    leaveGuard.allowLeaving();
    // Without a Project Detail in the stack, this replaces the form with one.
    navigation.popTo('ProjectDetail', { projectId: result.project.id });
  }

  async function deleteAndLeave({ id, name }: Project) {
    await deleteProject(services, id);
    leaveGuard.allowLeaving();
    navigation.popToTop();
    showToast({ severity: 'success', message: `“${name}” was deleted.` });
  }

  return {
    getFieldProps,
    isSaving,
    leaveGuard,
    deleteAndLeave,
    handleSave: () => runAction(saveAndLeave),
  };
}
