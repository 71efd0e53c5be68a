import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the rest of the app sees of the link's state machine. */
export interface LinkView {
  readonly phase: 'closed' | 'waiting' | 'greeting' | 'talking';
  /** `offline` lasts from the first failure to the next answer, through every retry. */
  readonly status: 'idle' | 'connecting' | 'live' | 'offline';
  /** Counts the sockets that this process has opened. */
  readonly connection: number;
  readonly areTilesRefused: boolean;
  readonly areChannelsRefused: boolean;
  readonly wasRelayRefused: boolean;
}

const initialState: LinkView = {
  phase: 'closed',
  status: 'idle',
  connection: 0,
  areTilesRefused: false,
  areChannelsRefused: false,
  wasRelayRefused: false,
};

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: { linkMoved: (_, { payload }: PayloadAction<LinkView>) => payload },
});

export const { linkMoved } = linkSlice.actions;
