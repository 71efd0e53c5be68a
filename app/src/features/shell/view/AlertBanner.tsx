import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Tappable } from '../../../components/ui/Tappable';
import { Text, TextScaleLimit } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { LEVEL_COLOURS, useTheme } from '../../../theme/theme';
import { useIsCramped, useIsShort } from '../../../theme/useIsCramped';
import { useShellStyles } from '../styles/shell.styles';
import type { AlertBannerModel } from '../viewModel/useAlertBanner';

const MAX_SCALE = 1.3;

export function AlertBanner({ title, body, level, open, dismiss }: AlertBannerModel): ReactElement {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const theme = useTheme();
  const [isCramped, isShort] = [useIsCramped(), useIsShort()];
  useAnnouncement(title);
  const { fill, onFill } = level ? LEVEL_COLOURS[level] : { fill: theme.accent, onFill: theme.onAccent };
  // The advice comes first and the freshness second. The other areas in range are for the map to show.
  const lines = body.split('\n', isShort ? 1 : 2).join('\n');
  return (
    <View role="alert" testID="alert-banner" style={[styles.banner, { backgroundColor: fill }]}>
      <Tappable onPress={open} style={styles.bannerBody}>
        {!isCramped && <Icon name={level ? 'notifications-active' : 'people'} color={onFill} />}
        <TextScaleLimit value={MAX_SCALE}>
          <View style={styles.bannerWords}>
            <Text variant="label" color={onFill}>
              {title}
            </Text>
            <Text variant="detail" color={onFill}>
              {lines}
            </Text>
          </View>
        </TextScaleLimit>
      </Tappable>
      <Tappable aria-label={t('common.dismissAlert')} onPress={dismiss} style={styles.centred}>
        <Icon name="close" color={onFill} />
      </Tappable>
    </View>
  );
}
