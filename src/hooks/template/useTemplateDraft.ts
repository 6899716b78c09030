import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { useLeaveGuard } from '@/hooks/shared/useLeaveGuard';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { saveTemplate } from '@/services/template/templateEditing';
import type { StampStyle, TemplateRecord } from '@/types/template.types';

export interface StyleControlProps {
  stampStyle: StampStyle;
  onChange: (changes: Partial<StampStyle>) => void;
}

export function useTemplateDraft(initialTemplate: TemplateRecord) {
  const services = useServices();
  const navigation = useStackNavigation();
  const { runAction, isRunning: isSaving } = useAction();
  const [name, setName] = useState(initialTemplate.name);
  const [style, setStyle] = useState(initialTemplate.style);
  const leaveGuard = useLeaveGuard(
    name !== initialTemplate.name ||
      JSON.stringify(style) !== JSON.stringify(initialTemplate.style),
  );

  async function saveAndLeave() {
    await saveTemplate(services, { id: initialTemplate.id, name, style });
    leaveGuard.allowLeaving();
    navigation.goBack();
  }

  const handleChange = useCallback(
    (changes: Partial<StampStyle>) => setStyle((currentStyle) => ({ ...currentStyle, ...changes })),
    [],
  );
  const controlProps: StyleControlProps = { stampStyle: style, onChange: handleChange };
  return {
    name,
    setName,
    controlProps,
    isSaving,
    leaveGuard,
    handleSave: () => runAction(saveAndLeave),
  };
}
