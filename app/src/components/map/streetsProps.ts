import type { WarningMapProps } from './mapProps';

export interface StreetsProps {
  readonly source: WarningMapProps['streetSource'];
  readonly layers: WarningMapProps['streetLayers'];
}
