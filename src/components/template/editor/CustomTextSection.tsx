import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { MAX_CUSTOM_LINE_COUNT } from '@/constants/limits';
import type { StyleControlProps } from '@/hooks/template/useTemplateDraft';
import { getCustomLineError } from '@/services/template/templateValues';

export function CustomTextSection({ stampStyle, onChange }: StyleControlProps) {
  const lines = Array.from(
    { length: MAX_CUSTOM_LINE_COUNT },
    (_, index) => stampStyle.customLines[index] ?? '',
  );

  function replaceLine(changedIndex: number, text: string) {
    onChange({ customLines: lines.map((line, index) => (index === changedIndex ? text : line)) });
  }

  return (
    <Section title="Custom text">
      {lines.map((line, index) => (
        <TextField
          key={index}
          label={`Line ${index + 1}`}
          value={line}
          error={getCustomLineError(line)}
          onChangeText={(text) => replaceLine(index, text)}
        />
      ))}
    </Section>
  );
}
