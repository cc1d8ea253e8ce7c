import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { EmailScreen, type SignedOutState } from '@/screens/auth/EmailScreen';
import { OnboardingScreen } from '@/screens/auth/OnboardingScreen';
import { NAVIGATION_THEMES } from '@/theme/navigationTheme';

import { ScreenLayout } from './ScreenLayout';

type SignInParams = {
  Onboarding: undefined;
  Email: undefined;
  Code: { email: string; resendAfterSeconds: number };
};
type StepProps<Name extends keyof SignInParams> = NativeStackScreenProps<SignInParams, Name>;

const Stack = createNativeStackNavigator<SignInParams>();

export function SignInNavigator({ state }: { state: SignedOutState }): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[useTheme().name]}>
      <Stack.Navigator
        initialRouteName={state.reason === null ? 'Onboarding' : 'Email'}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen name="Onboarding">
          {({ navigation }: StepProps<'Onboarding'>) => (
            <OnboardingScreen onFinish={() => navigation.navigate('Email')} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Email">
          {({ navigation }: StepProps<'Email'>) => (
            <EmailScreen
              state={state}
              onCodeSent={(email, resendAfterSeconds) =>
                navigation.navigate('Code', { email, resendAfterSeconds })
              }
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Code">{({ route }) => <CodeScreen {...route.params} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
