import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/shared/Icon';
import { palette, typography } from '@/theme/theme';
import type { TabParamList } from '@/types/navigation.types';

import { HistoryScreen } from './HistoryScreen';
import { ProjectsScreen } from './ProjectsScreen';
import { SettingsScreen } from './SettingsScreen';
import { TemplatesScreen } from './TemplatesScreen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Projects: 'folder',
  History: 'history',
  Templates: 'style',
  Settings: 'settings',
};

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: palette.sky,
        tabBarActiveBackgroundColor: palette.cardFill,
        tabBarInactiveTintColor: palette.secondaryOnNavy,
        tabBarLabelStyle: { ...typography.chip, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} color={color} />,
      })}
    >
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Templates" component={TemplatesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
