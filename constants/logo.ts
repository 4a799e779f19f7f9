/** A heavy T that ends in a pen nib: one filled outline in the view box 0 0 100 100. */
export const LOGO_PATH =
  'M14 6H86a6 6 0 0 1 6 6V24a6 6 0 0 1-6 6H63V39L72 60 52 96V66.7A7 7 0 1 0 48 66.7V96L28 60 37 39V30H14a6 6 0 0 1-6-6V12a6 6 0 0 1 6-6Z';
