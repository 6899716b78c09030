import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Callout } from '@/components/shared/Callout';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { useFreeByteCount } from '@/hooks/shared/useFreeByteCount';
import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { isStorageLow } from '@/services/storage/freeSpace';
import { sumStoredByteCounts } from '@/services/storage/storageUsage';
import { formatByteCount } from '@/utils/quantities';

import { RestoreControl } from './RestoreControl';

export function StorageSection() {
  const { data: usedByteCount } = useLiveQuery(sumStoredByteCounts);
  const freeByteCount = useFreeByteCount();
  return (
    <Section title="Storage and backup">
      <View>
        <DetailRow
          label="Used"
          text={usedByteCount === undefined ? '…' : formatByteCount(usedByteCount)}
        />
        <DetailRow
          label="Free"
          text={freeByteCount === null ? '…' : formatByteCount(freeByteCount)}
        />
      </View>
      {isStorageLow(freeByteCount) && (
        <Callout
          severity="warning"
          message="Storage is low. Delete past exports in History, or projects that you have archived."
        />
      )}
      <AppText variant="secondary">
        Plumbshot’s data is kept out of iCloud and Google backups. To keep a copy, export a project
        as a project archive and store the file somewhere safe.
      </AppText>
      <RestoreControl />
    </Section>
  );
}
