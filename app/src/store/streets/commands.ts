import type { Services } from '../../services/types';

export const eraseStreets = ({ streets }: Services): Promise<void> => streets.erase();
