import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/shared/useAction';
import { updateSettings } from '@/services/settings/settingsEditing';
import type { Settings } from '@/types/settings.types';

export function useUpdateSettings() {
  const services = useServices();
  const { runAction } = useAction();
  return (changes: Partial<Settings>) => runAction(() => updateSettings(services, changes));
}
