import { v7 } from 'uuid';

/** Time-ordered, so that new rows land together in an index. Not a secret. */
export const newId = (): string => v7();
