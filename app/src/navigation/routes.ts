import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { NotificationTarget } from '../services/types';

export type Routes = {
  Onboarding: undefined;
  /** The Map, or the Paywall in its place. */
  Home: { show?: NotificationTarget } | undefined;
  Settings: undefined;
  Checkup: undefined;
  Privacy: undefined;
  Contacts: undefined;
  Pair: undefined;
  ContactDetail: { pairingId: string };
};

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
