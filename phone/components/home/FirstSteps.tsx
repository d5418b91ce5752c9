import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Today } from '@/store/api/home';

const steps = {
  service: { number: 1, icon: 'water-outline', href: '/services' },
  product: { number: 2, icon: 'card-outline', href: '/products' },
  card: { number: 3, icon: 'scan', href: '/scan' },
} as const;

/** A new shop's next step, one at a time so that today's figures stay in view. */
export function FirstSteps({ remaining: [next] }: { remaining: Today['firstSteps'] }) {
  const { t } = useTranslation();
  if (!next) return null;
  const { number, icon, href } = steps[next];
  return (
    <Row
      card
      left={<IconDisc name={icon} tone="lime" />}
      title={t(`home.steps.${next}`)}
      subtitle={t(`home.steps.${next}Detail`)}
      right={
        <Text variant="label" tone="muted">
          {number}/{Object.keys(steps).length}
        </Text>
      }
      onPress={() => router.push(href)}
    />
  );
}
