import { FlatList } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Page } from '@/components/shared/Page';
import { QueryContent } from '@/components/shared/QueryContent';
import { TemplateCard } from '@/components/template/TemplateCard';
import { useStackNavigation } from '@/hooks/shared/useStackNavigation';
import { useTemplates } from '@/hooks/template/useTemplates';
import { sharedStyles } from '@/theme/sharedStyles';

export function TemplatesScreen() {
  const navigation = useStackNavigation();
  const query = useTemplates();
  return (
    <Page
      isTab
      title="Templates"
      headerActions={
        <Button
          variant="primary"
          icon="add"
          label="New"
          onPress={() => navigation.navigate('TemplateEditor', {})}
        />
      }
    >
      <QueryContent query={query}>
        {(templates) => (
          <FlatList
            data={templates}
            initialNumToRender={4}
            windowSize={2}
            contentContainerStyle={sharedStyles.list}
            renderItem={({ item }) => (
              <TemplateCard template={item} canDelete={templates.length > 1} />
            )}
          />
        )}
      </QueryContent>
    </Page>
  );
}
