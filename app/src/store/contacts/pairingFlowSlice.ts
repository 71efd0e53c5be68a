import { createSlice } from '@reduxjs/toolkit';

export const pairingFlowSlice = createSlice({ name: 'pairingFlow', initialState: {}, reducers: {} });
