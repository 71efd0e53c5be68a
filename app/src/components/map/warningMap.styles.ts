import { StyleSheet } from 'react-native';
import { themed } from '../../theme/theme';

export const useMapStyles = themed((theme) =>
  StyleSheet.create({
    // The stacking context keeps the library's own layers below the screen's controls.
    ground: { position: 'absolute', inset: 0, zIndex: 0, overflow: 'hidden', backgroundColor: theme.page },
    map: { flex: 1 },
  }),
);
