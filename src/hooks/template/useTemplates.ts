import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { listTemplates } from '@/services/storage/templateRepository';

export function useTemplates() {
  return useLiveQuery(listTemplates);
}
