import { createSlice } from '@reduxjs/toolkit';

export const streetsSlice = createSlice({ name: 'streets', initialState: {}, reducers: {} });
