import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

const PICTURE_WIDTH = 132;
const DOT_SIZE = 14;

export const usePrivacyStyles = themed((theme) =>
  StyleSheet.create({
    facts: { gap: 8 },
    fact: { flexDirection: 'row', gap: 10 },
    factText: { flex: 1 },
    figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 16 },
    caption: { flexGrow: 1, flexBasis: 110 },
    picture: { width: PICTURE_WIDTH },
    place: { position: 'absolute', padding: 1.5 },
    square: {
      flex: 1,
      borderRadius: 6,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: theme.secondaryText,
    },
    sentSquare: {
      borderWidth: 1.5,
      borderStyle: 'solid',
      borderColor: theme.accent,
      backgroundColor: theme.border,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginLeft: -DOT_SIZE / 2,
      marginTop: -DOT_SIZE / 2,
      borderRadius: DOT_SIZE / 2,
      borderWidth: 2.5,
      borderColor: theme.markerRing,
      backgroundColor: theme.accent,
    },
  }),
);
