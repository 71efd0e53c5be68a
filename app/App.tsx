import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from './src/features/shell/view/AppFrame';
import { StartupScreen } from './src/features/shell/view/StartupScreen';
import { useStartup } from './src/features/shell/viewModel/useStartup';
import { RuntimeContext } from './src/hooks/useRuntime';
import { i18n } from './src/locales/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/types';
import type { Runtime } from './src/store/runtime';

interface Props {
  readonly loadRuntime: () => Promise<Runtime>;
  readonly services: Services;
}

export function App({ loadRuntime, services }: Props): ReactElement {
  const startup = useStartup(loadRuntime, services);
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        {startup.runtime ? (
          <RuntimeContext value={startup.runtime}>
            <Provider store={startup.runtime.store}>
              <AppFrame>
                <RootNavigator />
              </AppFrame>
            </Provider>
          </RuntimeContext>
        ) : (
          <StartupScreen {...startup} />
        )}
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
