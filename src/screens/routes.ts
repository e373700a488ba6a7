import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {VersionInfo} from '../domain/project/files';

export type TabRoutes = {
  Projects: undefined;
  Learn: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  /** It has no project while it is loaded ahead of the first tap. */
  Editor: {projectId?: string};
  /** With a version, it shows that one read-only. */
  Versions: {fileId: string; version?: VersionInfo};
  Category: {categoryId: string};
  Lesson: {itemId: string};
  Challenge: {itemId: string};
  TagReference: undefined;
  Tag: {tag: string};
  TreeViewer: undefined;
  Documents: undefined;
  Document: {documentId: string};
  About: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Home'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
