import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Callout } from '@/components/shared/Callout';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import type { ExportJob, ExportPart } from '@/types/export.types';
import { sumValues } from '@/utils/arrays';
import { getBaseName } from '@/utils/fileNames';
import { summarizeRemarks } from '@/utils/format/remarks';
import { formatByteCount, formatCount, formatInteger } from '@/utils/quantities';

export function ExportResult({
  job,
  onSharePart,
}: {
  job: ExportJob;
  onSharePart: (job: ExportJob, part: ExportPart) => void;
}) {
  const { parts, skippedPhotos, warnings } = job;
  const remarkLines = summarizeRemarks([...skippedPhotos, ...warnings]);
  const summaryParts = [
    formatCount(
      sumValues(parts, (part) => part.photoCount),
      'photo',
    ),
    formatByteCount(sumValues(parts, (part) => part.byteCount)),
    parts.length > 1 && formatCount(parts.length, 'part'),
    skippedPhotos.length > 0 && `${formatInteger(skippedPhotos.length)} skipped`,
  ];

  return (
    <Callout
      severity={remarkLines.length > 0 ? 'warning' : 'success'}
      message={`Ready: ${summaryParts.filter(Boolean).join(', ')}`}
    >
      <ScrollView
        nestedScrollEnabled
        style={[sharedStyles.contentSized, styles.details]}
        contentContainerStyle={sharedStyles.stack}
      >
        {remarkLines.map((line) => (
          <AppText key={line} variant="secondary" color={palette.amber}>
            {line}
          </AppText>
        ))}
        {parts.map((part, index) => (
          <View key={part.path} style={sharedStyles.row}>
            <AppText variant="secondary" numberOfLines={2} style={sharedStyles.fill}>
              {getBaseName(part.path)}
            </AppText>
            <Button
              label={parts.length > 1 ? `Share part ${index + 1}` : 'Share'}
              onPress={() => onSharePart(job, part)}
            />
          </View>
        ))}
      </ScrollView>
    </Callout>
  );
}

const styles = StyleSheet.create({
  details: { maxHeight: 140 },
});
