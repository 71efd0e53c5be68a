import { useTheme } from '../../theme/theme';
import type { WarningMapProps } from './mapProps';

export interface StreetsProps {
  readonly source: WarningMapProps['streetSource'];
  readonly layers: WarningMapProps['streetLayers'];
}

interface StreetFiles {
  readonly template: string;
  /** It is night, and these are the day's pictures. */
  readonly needsDimming: boolean;
}

/** Which files a phone's map draws. */
export function useStreetFiles({ source, layers }: StreetsProps): StreetFiles {
  const { dark } = useTheme();
  if (!('fileTemplate' in source)) throw new Error("A phone's map reads its streets from files");
  const showsTwins = dark && layers.every(({ hasNightTwins }) => hasNightTwins);
  return {
    template: showsTwins ? source.nightTemplate : source.fileTemplate,
    needsDimming: dark && !showsTwins,
  };
}
