import type { Subject } from '../subject';

export const activity: Subject = {};
