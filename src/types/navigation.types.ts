import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DayRange, PhotoFilter } from './photo.types';

export type TabParamList = {
  Projects: undefined;
  History: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `projectId` the form creates a project. */
  ProjectForm: { projectId?: string };
  ProjectDetail: { projectId: string };
  /** `filter` defines the list that previous and next move through; the default is the project. */
  PhotoDetail: { photoId: string; filter?: PhotoFilter };
  PhotoViewer: { photoId: string };
  /** Without `projectId` the camera opens with the last used project. */
  Camera: { projectId?: string; retakeOfPhotoId?: string };
  /** Without `templateId` the editor opens an unsaved copy of the default template. */
  TemplateEditor: { templateId?: string };
  Export: { projectId: string; selectedPhotoIds?: string[]; dayRange?: DayRange };
  About: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;
