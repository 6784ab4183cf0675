/** A story pole with its marks, stroked on a 24 × 24 grid. */
export const LOGO_PATH = 'M8.5 5.5v13M8.5 7.2H15M8.5 10.4h4M8.5 13.6H16M8.5 16.8h4';
