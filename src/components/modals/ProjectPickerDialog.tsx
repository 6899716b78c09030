import { ChoiceRow } from '@/components/shared/ChoiceRow';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedList } from '@/components/shared/PagedList';
import { SearchField } from '@/components/shared/SearchField';
import { useProjectSearch } from '@/hooks/project/useProjectSearch';
import { sharedStyles } from '@/theme/sharedStyles';

import { Dialog } from './Dialog';
import type { PickerDialogProps } from './pickerDialog.types';

const MIN_COUNT_FOR_SEARCH = 8;

export function ProjectPickerDialog({ title, selectedId, onSelect, onClose }: PickerDialogProps) {
  const { query, typedText, setTypedText, hasTyped } = useProjectSearch();
  const isSearchShown = hasTyped || (query.data?.length ?? 0) >= MIN_COUNT_FOR_SEARCH;
  return (
    <Dialog title={title} contentType="list" onClose={onClose}>
      {isSearchShown && (
        <SearchField label="Search projects" value={typedText} onChangeText={setTypedText} />
      )}
      <PagedList
        query={query}
        style={sharedStyles.contentSized}
        contentContainerStyle={null}
        ListEmptyComponent={<EmptyState icon="search-off" message="No project matches." />}
        renderItem={({ item: project }) => (
          <ChoiceRow
            label={project.name}
            isSelected={project.id === selectedId}
            onPress={() => {
              onClose();
              onSelect(project);
            }}
          />
        )}
      />
    </Dialog>
  );
}
