import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  useFocusEffect,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import {useCallback, type PropsWithChildren} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {CrashGuard, TabBar} from '../components/layout';
import ProjectsScreen from '../screens/ProjectsScreen';
import type {StackProps, TabRoutes} from '../screens/routes';
import {CLEAR} from '../theme';
import {onDemand} from './onDemand';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  {name: 'Projects', glyph: Folder},
  {name: 'Learn', glyph: GraduationCap},
  {name: 'Tools', glyph: Wrench},
  {name: 'Settings', glyph: Settings},
] as const;

const LearnScreen = onDemand(() => import('../screens/LearnScreen'));
const ToolsScreen = onDemand(() => import('../screens/ToolsScreen'));
const SettingsScreen = onDemand(() => import('../screens/SettingsScreen'));

// Long enough for the first paint, or for a closing screen to slide away.
const EDITOR_PRELOAD_DELAY_MS = 400;

/** The tabs share one backdrop, so a tab that is not current must not show through. */
function Scene({children}: PropsWithChildren) {
  const {key} = useRoute();
  const current = useNavigationState(
    ({routes, index}) => routes[index]?.key === key,
  );
  return (
    <View style={current ? styles.shown : styles.hidden}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

const sceneLayout = ({children}: PropsWithChildren) => (
  <Scene>{children}</Scene>
);

const tabBar = ({state, navigation}: BottomTabBarProps) => (
  <TabBar
    tabs={TABS}
    currentIndex={state.index}
    onSelect={name => navigation.navigate(name)}
  />
);

export function HomeTabs({navigation}: StackProps<'Home'>) {
  // A web view cannot move between screens, so the whole Editor waits ready.
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        if (navigation.getState().preloadedRoutes.length === 0) {
          navigation.preload('Editor', {});
        }
      }, EDITOR_PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation]),
  );

  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={sceneLayout}
      screenOptions={{headerShown: false, sceneStyle: styles.clear}}
    >
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  shown: {flex: 1},
  // Phones detach the other tabs, and iOS would destroy these views.
  hidden: Platform.OS === 'web' ? {display: 'none'} : {flex: 1},
  clear: {backgroundColor: CLEAR},
});
