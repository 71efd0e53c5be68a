import { createContext } from 'react';

/** How much an alert's banner covers under the top bar, for a screen that has to keep clear of it. */
export const BannerHeight = createContext(0);
