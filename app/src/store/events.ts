import type { TileId } from '@cwm/core';
import { createAction } from '@reduxjs/toolkit';

/** The server answered a `subscribe`: the areas of these tiles are up to date. */
export const synced = createAction<{
  tileIds: TileId[];
  serverNow: number;
  connectionId: number;
}>('synced');

export const appReset = createAction('appReset');
