import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Thumbnail } from '@/components/shared/Thumbnail';
import { Touchable } from '@/components/shared/Touchable';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette, sizes } from '@/theme/theme';
import type { ProjectSummary } from '@/types/project.types';
import { formatDay } from '@/utils/localTime';
import { formatCount } from '@/utils/quantities';

export function ProjectCard({ project }: { project: ProjectSummary }) {
  const navigation = useStackNavigation();
  const lastCaptureText = project.lastCaptureDay
    ? ` · Last ${formatDay(project.lastCaptureDay)}`
    : '';
  const summary = formatCount(project.photoCount, 'photo') + lastCaptureText;
  return (
    <Touchable
      aria-label={`${project.name}, ${summary}`}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={[sharedStyles.card, sharedStyles.row]}
    >
      <Thumbnail
        path={project.coverThumbnailUri}
        size={sizes.listThumbnail}
        fallbackIcon="folder-open"
      />
      <View style={sharedStyles.fill}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {project.name}
        </AppText>
        {project.siteRef !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {project.siteRef}
          </AppText>
        )}
        <AppText variant="secondary" color={palette.sky}>
          {summary}
        </AppText>
      </View>
    </Touchable>
  );
}
