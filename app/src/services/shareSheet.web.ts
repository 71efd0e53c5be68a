import type { ShareSheetService } from './shareSheetTypes';

export const shareSheet: ShareSheetService = {
  async offer(text) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    try {
      await navigator.share({ text });
    } catch (error) {
      const wasClosedByUser = error instanceof DOMException && error.name === 'AbortError';
      if (!wasClosedByUser) throw error;
    }
    return 'offered';
  },
};
