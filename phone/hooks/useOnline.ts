import { useSyncExternalStore } from 'react';
import { isOnline, onConnectionChange } from '@/services/connection';

export const useOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline);
