import type { Subject } from '../subject';

export const home: Subject = {};
