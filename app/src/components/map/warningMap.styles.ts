import { StyleSheet } from 'react-native';
import { themed } from '../../theme/theme';
import { SCALE_BOX } from './markers/markers.styles';

export const useMapStyles = themed((theme) =>
  StyleSheet.create({
    // The stacking context keeps the library's own layers below the screen's controls.
    ground: { position: 'absolute', inset: 0, zIndex: 0, overflow: 'hidden', backgroundColor: theme.page },
    map: { flex: 1 },
    scale: {
      position: 'absolute',
      left: SCALE_BOX.left,
      alignItems: 'center',
      paddingHorizontal: 7,
      paddingTop: 2,
      paddingBottom: 5,
      borderRadius: 9,
      backgroundColor: theme.card,
      pointerEvents: 'none',
    },
    scaleText: { fontSize: 12, lineHeight: 15, fontWeight: '700', color: theme.text },
    scaleBar: { height: 5, borderWidth: 2, borderTopWidth: 0, borderColor: theme.text },
  }),
);
