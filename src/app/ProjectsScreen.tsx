import { ProjectBrowser } from '@/components/project/ProjectBrowser';
import { BannerSlot } from '@/components/shared/BannerSlot';
import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';

export function ProjectsScreen() {
  const navigation = useStackNavigation();
  return (
    <Page
      isTab
      title="Projects"
      headerActions={
        <Button
          variant="primary"
          icon="add"
          label="New project"
          onPress={() => navigation.navigate('ProjectForm', {})}
        />
      }
    >
      <ProjectBrowser />
      <BannerSlot />
    </Page>
  );
}
