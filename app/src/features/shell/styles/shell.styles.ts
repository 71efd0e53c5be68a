import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, themed, TOP_BAR_HEIGHT } from '../../../theme/theme';

export const useShellStyles = themed((theme) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: theme.page },
    topmost: { position: 'absolute', left: 0, right: 0, zIndex: 2, pointerEvents: 'box-none' },
    column: {
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: 12,
      pointerEvents: 'box-none',
    },
    bar: {
      height: TOP_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      pointerEvents: 'box-none',
    },
    barEnd: { justifyContent: 'flex-end' },
    banners: { gap: 6, paddingBottom: 6, pointerEvents: 'box-none' },
    banner: {
      flexDirection: 'row',
      borderRadius: 22,
      borderWidth: 2,
      borderColor: theme.markerRing,
      boxShadow: theme.shadow,
    },
    bannerBody: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      paddingVertical: 10,
    },
    bannerWords: { flex: 1, gap: 2 },
    centred: { alignItems: 'center', justifyContent: 'center' },
    edition: { paddingHorizontal: 8, paddingVertical: 2, backgroundColor: theme.header[1] },
    editionText: { color: theme.onHeader, fontSize: 12 },
  }),
);
