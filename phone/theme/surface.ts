import { createContext, use } from 'react';
import { surfaces } from '@/theme';

export const Surface = createContext<keyof typeof surfaces>('light');

export const useSurface = () => surfaces[use(Surface)];
