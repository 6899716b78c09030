import { useState } from 'react';

import { DiscardChangesDialog } from '@/components/modals/DiscardChangesDialog';
import { Button } from '@/components/shared/Button';
import { Callout } from '@/components/shared/Callout';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { Page } from '@/components/shared/Page';
import { TextField } from '@/components/shared/TextField';
import { useProjectForm } from '@/hooks/project/useProjectForm';
import type { Project } from '@/types/project.types';

import { DeleteProjectDialog } from './DeleteProjectDialog';

export function ProjectForm({ title, project }: { title: string; project: Project | null }) {
  const { getFieldProps, isSaving, leaveGuard, handleSave, deleteAndLeave } =
    useProjectForm(project);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  return (
    <Page
      title={title}
      headerActions={
        <Button variant="primary" label="Save" isBusy={isSaving} onPress={handleSave} />
      }
    >
      <FormScrollView>
        {project?.isDefault ? (
          <Callout
            severity="info"
            message={`“${project.name}” holds the photos that have no project. It cannot be renamed or deleted.`}
          />
        ) : (
          <TextField
            label="Name"
            autoFocus={!project}
            onSubmitEditing={handleSave}
            {...getFieldProps('name')}
          />
        )}
        <TextField
          label="Client or site reference"
          placeholder="Optional"
          {...getFieldProps('siteRef')}
        />
        <TextField
          label="Description"
          placeholder="Optional"
          multiline
          {...getFieldProps('description')}
        />
        {project && !project.isDefault && (
          <Button
            variant="danger"
            icon="delete-outline"
            label="Delete project"
            onPress={() => setIsDeleteOpen(true)}
          />
        )}
      </FormScrollView>
      {project && isDeleteOpen && (
        <DeleteProjectDialog
          project={project}
          onDelete={deleteAndLeave}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
      <DiscardChangesDialog guard={leaveGuard} />
    </Page>
  );
}
