import { createAction } from '@reduxjs/toolkit';

export const appReset = createAction('appReset');
