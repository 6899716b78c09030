import { ProjectPhotos } from '@/components/project/ProjectPhotos';
import { BannerSlot } from '@/components/shared/BannerSlot';
import { IconButton } from '@/components/shared/IconButton';
import { Page } from '@/components/shared/Page';
import { useProject } from '@/hooks/project/useProject';
import type { ScreenProps } from '@/types/navigation.types';

export function ProjectDetailScreen({ route, navigation }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const { data: project } = useProject(projectId);
  return (
    <Page
      title={project?.name ?? ''}
      headerActions={
        <IconButton
          label="Edit project"
          icon="edit"
          onPress={() => navigation.navigate('ProjectForm', { projectId })}
        />
      }
    >
      <ProjectPhotos projectId={projectId} siteRef={project?.siteRef ?? ''} />
      <BannerSlot />
    </Page>
  );
}
