import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/modals/Dialog';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { TextField } from '@/components/shared/TextField';
import { Touchable } from '@/components/shared/Touchable';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useLiveQuery } from '@/hooks/shared/useLiveQuery';
import { listRecentNotes } from '@/services/storage/photoQueries';
import { setCameraNote, useCameraStore } from '@/stores/cameraStore';
import { sharedStyles } from '@/theme/sharedStyles';
import { palette } from '@/theme/theme';
import { normalizeMultilineText } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

const RECENT_NOTE_COUNT = 6;

export function CameraNoteDialog({
  projectId,
  onClose,
}: {
  projectId: string;
  onClose: () => void;
}) {
  const currentNote = useCameraStore((state) => state.note);
  const [typedNote, setTypedNote] = useState(currentNote);
  const { data: recentNotes = [] } = useLiveQuery(
    useCallback((executor) => listRecentNotes(executor, projectId, RECENT_NOTE_COUNT), [projectId]),
  );
  const normalizedNote = normalizeMultilineText(typedNote);
  const error = getLengthError(normalizedNote, MAX_NOTE_LENGTH);

  function applyNote(note: string) {
    setCameraNote(note);
    onClose();
  }

  return (
    <Dialog
      title="Label the next photos"
      onClose={onClose}
      onSystemBack={() => error === undefined && applyNote(normalizedNote)}
      confirmButton={{
        label: 'Save',
        disabled: error !== undefined,
        onPress: () => applyNote(normalizedNote),
      }}
    >
      <TextField
        label="Note"
        multiline
        value={typedNote}
        error={error}
        onChangeText={setTypedNote}
      />
      {currentNote !== '' && (
        <Button icon="backspace" label="Clear" onPress={() => applyNote('')} />
      )}
      <View>
        {recentNotes.map((note) => (
          <Touchable
            key={note}
            aria-label={note}
            onPress={() => applyNote(note)}
            style={sharedStyles.ruledRow}
          >
            <Icon name="history" color={palette.sky} />
            <AppText numberOfLines={2} style={sharedStyles.fill}>
              {note}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}
