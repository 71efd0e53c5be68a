import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, themed } from '../../../theme/theme';

export const useMapScreenStyles = themed((theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: theme.page },
    hidden: { opacity: 0 },
    controls: {
      flex: 1,
      width: '100%',
      maxWidth: CONTENT_WIDTH,
      alignSelf: 'center',
      gap: 8,
      paddingHorizontal: 12,
      pointerEvents: 'box-none',
    },
    // Notices scroll when large text leaves them no room.
    notices: { flexGrow: 0 },
    noticeList: { gap: 6 },
    bottom: { marginTop: 'auto', gap: 8, pointerEvents: 'box-none' },
    buttons: { alignItems: 'center', pointerEvents: 'box-none' },
    recentre: { position: 'absolute', right: 0, bottom: 0 },
    credit: {
      alignSelf: 'flex-end',
      paddingHorizontal: 8,
      borderRadius: 9,
      overflow: 'hidden',
      backgroundColor: theme.card,
      fontSize: 12,
    },
    creditOverSheet: { position: 'absolute', right: 12 },
  }),
);
