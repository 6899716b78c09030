import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ProjectPickerDialog } from '@/components/modals/ProjectPickerDialog';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import type { CaptureSetup } from '@/hooks/camera/useCaptureSetup';
import { sharedStyles } from '@/theme/sharedStyles';
import { COMPACT_FONT_SCALE, palette, spacing } from '@/theme/theme';

interface ProjectStripProps {
  setup: CaptureSetup;
  onSelectProject: (projectId: string) => void;
}

export function ProjectStrip({
  setup: { project, pendingPhotoCount },
  onSelectProject,
}: ProjectStripProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[sharedStyles.row, styles.strip]}>
      <Touchable
        aria-label={`Project: ${project.name}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.picker}
      >
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={sharedStyles.shrink}
        >
          {project.name}
        </AppText>
        <Icon name="arrow-drop-down" />
      </Touchable>
      {pendingPhotoCount > 0 && (
        <AppText variant="chip" color={palette.sky} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Saving {pendingPhotoCount}
        </AppText>
      )}
      {isPickerOpen && (
        <ProjectPickerDialog
          title="Put photos in"
          selectedId={project.id}
          onSelect={({ id }) => onSelectProject(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, backgroundColor: palette.navy },
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
