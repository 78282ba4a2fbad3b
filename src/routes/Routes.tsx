import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ComponentType } from 'react';
import { isProTool } from '../state/scene';
import { Gate } from './Gate';
import { Opening } from './Opening';
import { guardedRouter } from './router';
import { ScreenGuard } from './ScreenGuard';
import { SCREENS } from './screens';
import { StackLayout } from './StackLayout';
import type { RootParams } from './types';
import { useViewerAhead } from './useViewerAhead';

const Stack = createNativeStackNavigator<RootParams>();

// A swipe anywhere would go back on recent iOS, taking the drag that turns a solid.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const AS_A_TAB = { animation: 'none' } as const;

export function Routes() {
  useViewerAhead();
  return (
    <Stack.Navigator
      initialRouteName="home"
      screenOptions={OPTIONS}
      UNSTABLE_router={guardedRouter}
      layout={({ state, navigation, children }) => (
        <StackLayout routes={state.routes} stack={navigation}>
          {children}
        </StackLayout>
      )}
      screenLayout={({ route, children }) => (
        <ScreenGuard>
          <Suspense fallback={<Opening />}>
            {isProTool(route.name) ? <Gate tool={route.name}>{children}</Gate> : children}
          </Suspense>
        </ScreenGuard>
      )}
    >
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootParams}
          component={screen as ComponentType}
          options={name === 'quiz' ? AS_A_TAB : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
