import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { palette } from '@/theme/theme';
import type { StackParamList } from '@/types/navigation.types';

import { AboutScreen } from './AboutScreen';
import { CameraScreen } from './CameraScreen';
import { ExportScreen } from './ExportScreen';
import { PhotoDetailScreen } from './PhotoDetailScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { TabNavigator } from './TabNavigator';
import { TemplateEditorScreen } from './TemplateEditorScreen';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.navy,
    card: palette.deepNavy,
    border: palette.ruleOnNavy,
  },
};

export function AppNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {/* On these screens a horizontal drag pans, zooms or moves a slider. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
