import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from './src/features/shell/view/AppFrame';
import { CrashScreen } from './src/features/shell/view/CrashScreen';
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
  const { runtime, emergency } = startup;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        {runtime ? (
          <ErrorBoundary
            onError={() => runtime.recordFailure('screen.threw')}
            fallbackRender={({ resetErrorBoundary }) => (
              <CrashScreen emergency={emergency} restart={resetErrorBoundary} />
            )}
          >
            <RuntimeContext value={runtime}>
              <Provider store={runtime.store}>
                <AppFrame>
                  <RootNavigator />
                </AppFrame>
              </Provider>
            </RuntimeContext>
          </ErrorBoundary>
        ) : (
          <StartupScreen {...startup} />
        )}
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
