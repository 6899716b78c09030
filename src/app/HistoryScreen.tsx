import { useState } from 'react';
import { View } from 'react-native';

import { ExportHistory } from '@/components/export/ExportHistory';
import { PhotoHistory } from '@/components/photo/PhotoHistory';
import { OptionTiles, type TileOption } from '@/components/shared/OptionTiles';
import { Page } from '@/components/shared/Page';
import { sharedStyles } from '@/theme/sharedStyles';

type HistoryList = 'photos' | 'exports';

const LIST_OPTIONS: TileOption<HistoryList>[] = [
  { value: 'photos', label: 'Photos', icon: 'photo-library' },
  { value: 'exports', label: 'Exports', icon: 'ios-share' },
];

export function HistoryScreen() {
  const [shownList, setShownList] = useState<HistoryList>('photos');
  return (
    <Page isTab title="History">
      <View style={sharedStyles.topBar}>
        <OptionTiles
          isLabelHidden
          label="Show"
          options={LIST_OPTIONS}
          selectedValue={shownList}
          onSelect={setShownList}
        />
      </View>
      {shownList === 'photos' ? <PhotoHistory /> : <ExportHistory />}
    </Page>
  );
}
