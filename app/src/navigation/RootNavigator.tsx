import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckupScreen } from '../features/checkup/view/CheckupScreen';
import { ContactDetailScreen } from '../features/contacts/view/ContactDetailScreen';
import { ContactsScreen } from '../features/contacts/view/ContactsScreen';
import { WarningMapScreen } from '../features/map/view/WarningMapScreen';
import { OnboardingScreen } from '../features/onboarding/view/OnboardingScreen';
import { PairScreen } from '../features/pairing/view/PairScreen';
import { PaywallScreen } from '../features/paywall/view/PaywallScreen';
import { PrivacyScreen } from '../features/privacy/view/PrivacyScreen';
import { SettingsScreen } from '../features/settings/view/SettingsScreen';
import { useAppSelector, useRuntime } from '../hooks/useRuntime';
import { selectIsUnlocked } from '../store/account/selectors';
import { tapAnswered } from '../store/device/screenSlice';
import { useTheme } from '../theme/theme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

// One route for both, so that a lapse leaves the way back from an open screen intact.
function HomeScreen(): ReactElement {
  return useAppSelector(selectIsUnlocked) ? <WarningMapScreen /> : <PaywallScreen />;
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { dark, page } = useTheme();
  const { dispatch } = useRuntime();
  const navigator = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const ageConfirmed = useAppSelector((state) => state.settings.ageConfirmed);
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const tapped = useAppSelector((state) => state.screen.tapped);

  useEffect(() => {
    if (!ready || !tapped) return;
    dispatch(tapAnswered());
    if (!ageConfirmed) return;
    if (isUnlocked) navigator.navigate('Home', { show: tapped }, { pop: true });
    else navigator.navigate('areaId' in tapped ? 'Home' : 'Contacts', undefined, { pop: true });
  }, [ready, tapped, ageConfirmed, isUnlocked, navigator, dispatch]);

  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigator}
      onReady={() => setReady(true)}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      {/* On iPhone the top screen decides the status bar. All but the map by day are dark under it. */}
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle: 'light' }}>
        {ageConfirmed ? (
          <>
            <Stack.Screen
              name="Home"
              component={HomeScreen}
              options={{ statusBarStyle: isUnlocked && !dark ? 'dark' : 'light' }}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Checkup" component={CheckupScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Contacts" component={ContactsScreen} />
            {isUnlocked && <Stack.Screen name="Pair" component={PairScreen} />}
            <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
