import { Share } from 'react-native';
import type { ShareSheetService } from './shareSheetTypes';

export const shareSheet: ShareSheetService = {
  async offer(message) {
    await Share.share({ message });
    return 'offered';
  },
};
