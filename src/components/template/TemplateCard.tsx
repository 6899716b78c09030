import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteDialog } from '@/components/modals/DeleteDialog';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { StatusChip } from '@/components/shared/StatusChip';
import { Touchable } from '@/components/shared/Touchable';
import { useServices } from '@/contexts/ServicesContext';
import { useUpdateSettings } from '@/hooks/settings/useUpdateSettings';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { deleteTemplate } from '@/services/template/templateEditing';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { StampTemplate } from '@/types/template.types';

import { LAYOUT_LABELS } from './templateOptions';
import { TemplatePreview } from './TemplatePreview';

const PREVIEW_SIZE = { width: 136, height: 102 };

export function TemplateCard({
  template,
  canDelete,
}: {
  template: StampTemplate;
  canDelete: boolean;
}) {
  const services = useServices();
  const navigation = useStackNavigation();
  const changeSettings = useUpdateSettings();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { id, name, isDefault } = template;

  return (
    <View style={[sharedStyles.card, sharedStyles.stack]}>
      <Touchable
        aria-label={`${name}, edit template`}
        onPress={() => navigation.navigate('TemplateEditor', { templateId: id })}
        style={sharedStyles.stack}
      >
        <AppText variant="cardTitle">{name}</AppText>
        <View style={sharedStyles.row}>
          <View aria-hidden style={styles.preview}>
            <TemplatePreview stampStyle={template} size={PREVIEW_SIZE} />
          </View>
          <View style={sharedStyles.fill}>
            <AppText variant="secondary">{LAYOUT_LABELS[template.layout]}</AppText>
            <AppText variant="secondary">{template.fontFamily}</AppText>
          </View>
          <Icon name="chevron-right" />
        </View>
      </Touchable>
      <View style={[sharedStyles.row, styles.actions]}>
        {isDefault ? (
          <StatusChip text="Default" icon="check" color={palette.green} />
        ) : (
          <Button
            label="Make default"
            aria-label={`Make default: ${name}`}
            onPress={() => changeSettings({ defaultTemplateId: id })}
            style={sharedStyles.shrink}
          />
        )}
        {canDelete && (
          <IconButton
            label={`Delete ${name}`}
            icon="delete-outline"
            color={palette.dangerOnNavy}
            onPress={() => setIsDeleteOpen(true)}
          />
        )}
      </View>
      {isDeleteOpen && (
        <DeleteDialog
          title="Delete this template?"
          message={`Photos already taken with “${name}” keep their stamp.`}
          onDelete={() => deleteTemplate(services, id)}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: 'none' },
  actions: { justifyContent: 'space-between' },
});
