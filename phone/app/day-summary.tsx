import { formatYuan } from '@carwash/core/money';
import { shopDay, type Day } from '@carwash/core/shop-time';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { FigureCard } from '@/components/FigureCard';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { DayChoice } from '@/components/statement/DayChoice';
import { TakingsCard } from '@/components/statement/TakingsCard';
import { ValueRow } from '@/components/ValueRow';
import { useDaySummaryQuery } from '@/store/api/statements';

function Figures({ date }: { date: Day }) {
  const { t } = useTranslation();
  const query = useDaySummaryQuery({ query: { date } });
  return (
    <Loaded query={query} skeleton={[160, 240]}>
      {(summary) => (
        <>
          <FigureCard
            icon="cash-outline"
            tone="positive"
            label={t('members.day.drawer')}
            value={formatYuan(summary.cashFen)}
            note={t('members.day.byQr', { amount: formatYuan(summary.qrFen) })}
          />
          <TakingsCard title={t('members.day.shop')} takings={summary} />
          <Row
            card
            icon="receipt-outline"
            title={t('members.statement.ofDay')}
            onPress={() => router.push({ pathname: '/statement', params: { date } })}
          />
          {summary.byStaff.length > 0 && (
            <Section title={t('members.day.byStaff')}>
              {summary.byStaff.map((staff) => (
                <TakingsCard key={staff.staffId} title={staff.name} takings={staff} />
              ))}
            </Section>
          )}
          <Section title={t('members.day.owed')}>
            <Card tint="membership">
              <ValueRow
                label={t('members.day.principal')}
                value={formatYuan(summary.owedPrincipalFen)}
              />
              <ValueRow label={t('members.bonus')} value={formatYuan(summary.owedBonusFen)} />
              <ValueRow label={t('members.day.uses')} value={String(summary.owedUses)} />
              <ValueRow
                label={t('members.day.usesWorth')}
                value={formatYuan(summary.owedUsesFen)}
              />
            </Card>
          </Section>
        </>
      )}
    </Loaded>
  );
}

export default function DaySummary() {
  const { t } = useTranslation();
  const { date = shopDay(new Date()) } = useLocalSearchParams<{ date?: string }>();
  return (
    <Screen title={t('members.day.title')} needs="analytics">
      <DayChoice date={date} />
      <Figures date={date} />
    </Screen>
  );
}
