import type { Subject } from '../subject';

export const inbox: Subject = {};
