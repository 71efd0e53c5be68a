import { StyleSheet } from 'react-native';
import { CONTENT_WIDTH, themed } from '../../../theme/theme';

const passThrough = { pointerEvents: 'box-none' } as const;

export const useMapScreenStyles = themed((theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: theme.page },
    controls: { ...passThrough, flex: 1, width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
    // Where room is short, the notices give way long before the open map or a sheet does.
    top: { ...passThrough, flexShrink: 100, paddingHorizontal: 12 },
    unshrinkable: { flexShrink: 0 },
    underBanner: { pointerEvents: 'none' },
    // Notices scroll when large text leaves them no room.
    notices: { flexGrow: 0 },
    noticeList: { gap: 6 },
    offerPlace: { ...passThrough, marginBottom: 6 },
    offer: { ...passThrough, flexDirection: 'row', alignItems: 'center', gap: 8 },
    offerYes: { flex: 1, boxShadow: theme.shadow },
    gap: { ...passThrough, flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
    gapContent: passThrough,
    walkerRoom: { minHeight: 48 },
    // Narrow enough to leave the middle of the map to the walker. More buttons scroll.
    sharers: { flexGrow: 0, maxWidth: '45%', alignSelf: 'flex-end' },
    sharerList: { gap: 6, paddingVertical: 4 },
    sharer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingLeft: 4,
      paddingRight: 8,
      borderRadius: 24,
      borderWidth: 1.5,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    bottom: passThrough,
    shrinkable: { flexShrink: 1 },
    halfSheet: { maxHeight: '50%' },
    tallSheet: { maxHeight: '60%' },
    main: { ...passThrough, gap: 6, paddingHorizontal: 12 },
    hidden: { display: 'none' },
    buttons: { ...passThrough, flexDirection: 'row', alignItems: 'flex-end', gap: 6, marginBottom: 2 },
    side: { ...passThrough, flex: 1, alignItems: 'flex-start' },
    rightSide: { alignItems: 'flex-end', gap: 4 },
    bell: {
      maxWidth: '100%',
      minHeight: 50,
      alignItems: 'center',
      justifyContent: 'center',
      // Any more, and the longest translated word could break on a narrow phone.
      padding: 4,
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
