import { LINK_AT_START, linkViewOf, type LinkView } from '@cwm/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const linkSlice = createSlice({
  name: 'link',
  initialState: linkViewOf(LINK_AT_START),
  reducers: { linkMoved: (_, { payload }: PayloadAction<LinkView>) => payload },
});

export const { linkMoved } = linkSlice.actions;
