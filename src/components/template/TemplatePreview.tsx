import { useMemo } from 'react';

import { StampCanvas } from '@/components/stamp/StampCanvas';
import { buildStampLines } from '@/services/stamp/stampLines';
import { createPreviewContent } from '@/services/template/previewContent';
import { drawPreviewScene } from '@/services/template/previewScene';
import type { Size } from '@/types/geometry.types';
import type { StampStyle } from '@/types/template.types';

export function TemplatePreview({ stampStyle, size }: { stampStyle: StampStyle; size: Size }) {
  const lines = useMemo(
    () => buildStampLines(createPreviewContent(stampStyle), stampStyle),
    [stampStyle],
  );
  return (
    <StampCanvas
      label="Stamp preview"
      lines={lines}
      stampStyle={stampStyle}
      drawBackdrop={drawPreviewScene}
      {...size}
    />
  );
}
