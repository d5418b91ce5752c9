import type { Subject } from '../subject';

export const catalogue: Subject = {};
