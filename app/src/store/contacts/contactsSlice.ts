import { createSlice } from '@reduxjs/toolkit';

export const contactsSlice = createSlice({ name: 'contacts', initialState: {}, reducers: {} });
