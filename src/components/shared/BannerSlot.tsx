import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/stores/settingsStore';

export function BannerSlot() {
  const { AdBanner } = useServices();
  const isAdFree = useSetting('adFree');
  return AdBanner && !isAdFree ? <AdBanner /> : null;
}
