import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../../../components/ui/Tappable';
import { Text } from '../../../components/ui/Text';
import { usePaywallStyles } from '../styles/paywall.styles';
import { useLegalLinks } from '../viewModel/useLegalLinks';

/** In Settings too, since a subscriber no longer sees the Paywall. */
export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation();
  const styles = usePaywallStyles();
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <View style={styles.links}>
      {links.map(({ page, open }) => (
        <Tappable key={page} role="link" onPress={open} style={styles.link}>
          <Text centred style={styles.linkText}>
            {t(`legal.${page}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
