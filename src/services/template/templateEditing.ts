import { MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import { cancelDeletion } from '@/services/storage/deletionSchedule';
import { runFileTransaction } from '@/services/storage/fileTransaction';
import { readSettings, writeSettings } from '@/services/storage/settingsRepository';
import {
  filterUnusedLogos,
  listTemplates,
  templateTable,
} from '@/services/storage/templateRepository';
import type { SqlExecutor } from '@/types/database.types';
import type { StorageServices } from '@/types/services.types';
import type { TemplateRecord } from '@/types/template.types';
import { UserFacingError } from '@/utils/errors';
import { createId } from '@/utils/ids';
import { createUniqueName, normalizeLine } from '@/utils/text';

import { getCustomLineError, getTemplateNameError, normalizeStampStyle } from './templateValues';

/** Returns an unsaved copy of the default template. */
export async function copyDefaultTemplate(executor: SqlExecutor): Promise<TemplateRecord> {
  const { defaultTemplateId } = await readSettings(executor);
  const { name, style } = await templateTable.getRecord(executor, defaultTemplateId);
  const usedNames = (await listTemplates(executor)).map((template) => template.name);
  return {
    id: createId(),
    name: createUniqueName(name, usedNames, MAX_TEMPLATE_NAME_LENGTH),
    style,
  };
}

/** Inserts or updates the template. Photos keep their own snapshots and do not change. */
export async function saveTemplate(
  services: StorageServices,
  draft: TemplateRecord,
): Promise<void> {
  const nameError = getTemplateNameError(draft.name);
  if (nameError) {
    throw new UserFacingError(`Check the name. ${nameError}`);
  }
  const customLineError = draft.style.customLines.map(getCustomLineError).find(Boolean);
  if (customLineError) {
    throw new UserFacingError(`Check the custom text. ${customLineError}`);
  }

  const name = normalizeLine(draft.name);
  const style = normalizeStampStyle(draft.style);
  await runFileTransaction(services, {
    async commitRows(transaction) {
      await cancelDeletion(transaction, style.logoUri ? [style.logoUri] : []);
      const storedTemplate = await templateTable.findRecord(transaction, draft.id);
      if (!storedTemplate) {
        await templateTable.insertRecord(transaction, { id: draft.id, name, style });
        return [];
      }
      await templateTable.updateRecord(transaction, storedTemplate, { name, style });
      return filterUnusedLogos(transaction, [storedTemplate.style.logoUri]);
    },
  });
}

/** Deleting the default template makes the first remaining one the default. */
export function deleteTemplate(services: StorageServices, templateId: string): Promise<void> {
  return runFileTransaction(services, {
    async commitRows(transaction) {
      const templates = await listTemplates(transaction);
      const deletedTemplate = templates.find(({ id }) => id === templateId);
      const remainingTemplate = templates.find(({ id }) => id !== templateId);
      if (!remainingTemplate) {
        throw new UserFacingError('The last template cannot be deleted.');
      }
      if (deletedTemplate?.isDefault) {
        await writeSettings(transaction, { defaultTemplateId: remainingTemplate.id });
      }
      await templateTable.deleteRecord(transaction, templateId);
      return filterUnusedLogos(transaction, [deletedTemplate?.logoUri ?? null]);
    },
  });
}
