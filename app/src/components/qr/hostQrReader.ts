// Phones read QR codes natively. Only the browser's twin of this file has anything to set up.
export {};
