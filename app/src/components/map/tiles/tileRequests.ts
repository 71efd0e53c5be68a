export { FINEST_STREET_ZOOM as MAX_TILE_ZOOM } from '@cwm/core';
