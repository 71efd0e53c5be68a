import { use, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themed, TOP_BAR_HEIGHT, useTheme } from '../../theme/theme';
import { BannerHeight } from './bannerHeight';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { NoticeAction } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

const useStyles = themed((theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: theme.scrim },
    centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
    card: {
      width: '100%',
      maxWidth: 380,
      gap: 12,
      padding: 24,
      borderRadius: 30,
      borderWidth: 1.5,
      borderColor: theme.accent,
      backgroundColor: theme.card,
    },
    ring: { alignSelf: 'center', padding: 18, borderRadius: 40, borderWidth: 2 },
    title: { fontSize: 21 },
    message: { marginBottom: 8 },
  }),
);

interface Props {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly danger?: boolean;
  readonly confirm?: NoticeAction;
  /** Also what the system's back button does. */
  readonly dismiss: NoticeAction;
}

export function Dialog({ icon, title, message, danger = false, confirm, dismiss }: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const paddingTop = TOP_BAR_HEIGHT + use(BannerHeight);
  const color = danger ? theme.danger : theme.accent;
  return (
    <Overlay label={title} onClose={dismiss.onPress}>
      <SafeAreaView style={[styles.scrim, { paddingTop }]}>
        <ScrollView contentContainerStyle={styles.centre}>
          <View style={styles.card}>
            <View style={[styles.ring, { borderColor: color }]}>
              <Icon name={icon} color={color} size={36} />
            </View>
            <Text role="heading" variant="title" centred style={styles.title}>
              {title}
            </Text>
            <Text centred color={theme.secondaryText} style={styles.message}>
              {message}
            </Text>
            {confirm && <Button {...confirm} variant={danger ? 'danger' : 'primary'} />}
            <Button {...dismiss} variant={confirm ? 'outline' : 'primary'} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}
