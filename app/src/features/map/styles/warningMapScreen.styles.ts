import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, themed, TOP_BAR_HEIGHT } from '../../../theme/theme';

const passThrough = { pointerEvents: 'box-none' } as const;

export const useMapScreenStyles = themed((theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: theme.page },
    controls: { ...passThrough, flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
    top: { ...passThrough, flexShrink: 1, minHeight: TOP_BAR_HEIGHT, paddingHorizontal: 12 },
    rigid: { flexShrink: 0 },
    underBanner: { flexShrink: 1, marginBottom: 6, pointerEvents: 'none' },
    // Notices scroll when large text leaves them no room.
    notices: { flexGrow: 0 },
    noticeList: { gap: 6 },
    offerPlace: { ...passThrough, marginBottom: 6 },
    offer: { ...passThrough, flexDirection: 'row', alignItems: 'center', gap: 8 },
    offerYes: { flex: 1, boxShadow: theme.shadow },
    gap: { flexGrow: 1, minHeight: 48, pointerEvents: 'none' },
    noGap: { minHeight: 0 },
    bottom: passThrough,
    yielding: { flexShrink: 1 },
    halfSheet: { maxHeight: '50%' },
    tallSheet: { maxHeight: '60%' },
    main: { ...passThrough, gap: 6, paddingHorizontal: 12 },
    hidden: { display: 'none' },
    buttons: { ...passThrough, flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginBottom: 2 },
    side: { ...passThrough, flex: 1, alignItems: 'flex-start' },
    rightSide: { alignItems: 'flex-end' },
    bell: {
      maxWidth: '100%',
      minHeight: 50,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      paddingVertical: 4,
      borderRadius: 20,
      borderWidth: 1.5,
      borderColor: theme.border,
      backgroundColor: theme.card,
      boxShadow: theme.shadow,
    },
    hinderedBell: { borderColor: theme.text, backgroundColor: theme.text },
    bellText: { fontSize: 12 },
    creditOverSheet: { marginRight: 12, marginBottom: 2 },
  }),
);
