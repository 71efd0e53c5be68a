import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Toast } from '../../../components/ui/Toast';
import { useShellStyles } from '../styles/shell.styles';
import { useAppFrame } from '../viewModel/useAppFrame';

export function AppFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const { toast, edition } = useAppFrame();
  return (
    <View style={styles.frame}>
      <StatusBar style="light" />
      {edition !== 'phone' && (
        <Text variant="detail" maxFontSizeMultiplier={1} centred style={styles.edition}>
          {t(`app.${edition}`)}
        </Text>
      )}
      {children}
      {toast !== null && <Toast text={toast} />}
    </View>
  );
}
