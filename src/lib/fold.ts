// Text as search sees it: no case and no accents, so that "chevre" finds "Chèvre".
import deburr from 'lodash/deburr';

// deburr also knows the letters that do not decompose, such as ø and ß.
export const fold = (text: string): string => deburr(text.normalize('NFKD')).toLowerCase().trim();
