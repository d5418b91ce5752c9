import type { Ability } from '@carwash/core/permissions';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/Icon';

/** Groups of rows. A row's words are `home.menu.<name>` and `home.menu.<name>Detail`. */
export const menu = [
  [
    { name: 'services', icon: 'water-outline', href: '/services', needs: 'owner' },
    { name: 'products', icon: 'card-outline', href: '/products', needs: 'owner' },
    { name: 'orders', icon: 'bag-handle-outline', href: '/orders', needs: 'issue' },
  ],
  [
    { name: 'staff', icon: 'people-outline', href: '/staff', needs: 'owner' },
    { name: 'activity', icon: 'time-outline', href: '/activity', needs: 'owner' },
  ],
  [
    { name: 'expenses', icon: 'wallet-outline', href: '/expenses', needs: 'analytics' },
    { name: 'dailyReport', icon: 'newspaper-outline', href: '/daily-report', needs: 'settings' },
  ],
  [
    { name: 'printers', icon: 'print-outline', href: '/printers', needs: 'staff' },
    { name: 'messaging', icon: 'chatbubble-outline', href: '/messaging', needs: 'settings' },
    { name: 'officialAccount', icon: 'logo-wechat', href: '/official-account', needs: 'settings' },
    { name: 'inbox', icon: 'notifications-outline', href: '/inbox', needs: 'staff' },
  ],
] as const satisfies { name: string; icon: IconName; href: Href; needs: Ability }[][];
