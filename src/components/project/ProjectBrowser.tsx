import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/shared/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingCameraButton,
} from '@/components/shared/FloatingCameraButton';
import { PagedList } from '@/components/shared/PagedList';
import { SearchField } from '@/components/shared/SearchField';
import { useProjectSearch } from '@/hooks/project/useProjectSearch';
import { sharedStyles } from '@/theme/sharedStyles';

import { ProjectCard } from './ProjectCard';

export function ProjectBrowser() {
  const { query, typedText, setTypedText, searchText } = useProjectSearch();
  const isLibraryEmpty =
    searchText === '' && query.data?.length === 1 && query.data[0]?.photoCount === 0;
  return (
    <View style={sharedStyles.fill}>
      <View style={sharedStyles.topBar}>
        <SearchField label="Search projects" value={typedText} onChangeText={setTypedText} />
      </View>
      <PagedList
        query={query}
        contentContainerStyle={[sharedStyles.list, styles.list]}
        renderItem={({ item }) => <ProjectCard project={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            message="No project matches."
            hint="Try part of its name or site reference."
          />
        }
        ListFooterComponent={
          isLibraryEmpty ? (
            <EmptyState
              icon="add-a-photo"
              message="No projects yet. Create one or open the camera."
            />
          ) : null
        }
      />
      <FloatingCameraButton />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
