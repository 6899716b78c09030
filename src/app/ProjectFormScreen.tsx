import { ProjectForm } from '@/components/project/ProjectForm';
import { LoadingPage } from '@/components/shared/LoadingPage';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/types/navigation.types';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const query = useProject(route.params.projectId);
  const title = route.params.projectId ? 'Edit project' : 'New project';
  if (query.data === undefined) {
    return <LoadingPage title={title} query={query} />;
  }
  return <ProjectForm title={title} project={query.data} />;
}
