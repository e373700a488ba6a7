import {
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ReactNode} from 'react';
import {CrashGuard, Screen} from '../components/layout';
import {setScreensBehind} from '../native/back';
import type {StackRoutes} from '../screens/routes';
import {navigationTheme, useReducedMotion, useTheme} from '../theme';
import {HomeTabs} from './HomeTabs';
import {onDemand} from './onDemand';

const Stack = createNativeStackNavigator<StackRoutes>();

const Editor = onDemand(() => import('../screens/EditorScreen'));
const Versions = onDemand(() => import('../screens/VersionsScreen'));
const Category = onDemand(() => import('../screens/CategoryScreen'));
const Lesson = onDemand(() => import('../screens/LessonScreen'));
const Challenge = onDemand(() => import('../screens/ChallengeScreen'));
const TagReference = onDemand(() => import('../screens/TagReferenceScreen'));
const Tag = onDemand(() => import('../screens/TagScreen'));
const TreeViewer = onDemand(() => import('../screens/TreeViewerScreen'));
const Documents = onDemand(() => import('../screens/DocumentsScreen'));
const Document = onDemand(() => import('../screens/DocumentScreen'));
const About = onDemand(() => import('../screens/AboutScreen'));

interface LayoutProps {
  route: {name: string};
  navigation: {goBack(): void};
  children: ReactNode;
}

const screenLayout = ({route, navigation, children}: LayoutProps) => (
  <Screen>
    <CrashGuard onBack={route.name === 'Home' ? undefined : navigation.goBack}>
      {children}
    </CrashGuard>
  </Screen>
);

/** Back from any other Home tab leads to the first. */
const screensBehind = ({index, routes}: NavigationState) =>
  index + (routes[0]?.state?.index ? 1 : 0);

export function AppNavigator() {
  const navigation = useNavigationContainerRef();
  const theme = useTheme();
  const colors = useMemo(() => navigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'none' : 'default';

  function follow(state?: NavigationState) {
    setScreensBehind(state ? screensBehind(state) : 0, navigation.goBack);
  }

  return (
    <NavigationContainer
      ref={navigation}
      onStateChange={follow}
      theme={colors}
      documentTitle={{enabled: false}}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          animation,
          // From iOS 26 any sideways drag would go back, even one on the code.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Editor" component={Editor} />
        <Stack.Screen name="Versions" component={Versions} />
        <Stack.Screen name="Category" component={Category} />
        <Stack.Screen name="Lesson" component={Lesson} />
        <Stack.Screen name="Challenge" component={Challenge} />
        <Stack.Screen name="TagReference" component={TagReference} />
        <Stack.Screen name="Tag" component={Tag} />
        <Stack.Screen name="TreeViewer" component={TreeViewer} />
        <Stack.Screen name="Documents" component={Documents} />
        <Stack.Screen name="Document" component={Document} />
        <Stack.Screen name="About" component={About} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
