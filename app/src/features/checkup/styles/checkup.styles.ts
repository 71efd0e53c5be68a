import { StyleSheet } from 'react-native';
import { themed } from '../../../theme/theme';

export const useCheckupStyles = themed((theme) => {
  const ruled = { paddingTop: 14, borderTopWidth: 1, borderColor: theme.border };
  return StyleSheet.create({
    check: { ...ruled, gap: 10 },
    reading: { ...ruled, gap: 2 },
    text: { padding: 12, borderRadius: 16, backgroundColor: theme.tint },
  });
});
