/** Paths that the preview's Vite server handles. */
export const API_PATH = '/api';
export const MAILBOX_PATH = '/mailbox';
export const PRINT_PATH = '/print';
