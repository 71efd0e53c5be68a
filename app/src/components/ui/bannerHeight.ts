import { createContext } from 'react';

/** How far the app's banners hang down from the top bar. Every layout keeps its controls below them. */
export const BannerHeight = createContext(0);
