import type { Candidate } from '@carwash/core/api/plates';
import { plateKey } from '@carwash/core/plates';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Labelled } from '@/components/Labelled';
import { OptionGroup, OptionRow } from '@/components/OptionRow';

interface Props {
  candidates: Candidate[];
  typed: string;
  onChoose: (plate: string) => void;
}

export function Candidates({ candidates, typed, onChoose }: Props) {
  const { t } = useTranslation();
  const [best, ...others] = candidates;
  if (!best || (others.length === 0 && plateKey(best.plate) === plateKey(typed))) return null;
  // After the reading, the shop's own plates: on a small phone only the first few are in view.
  const shown = [
    best,
    ...others.filter(({ known }) => known),
    ...others.filter(({ known }) => !known),
  ];
  return (
    <Labelled label={t('scan.candidates')}>
      <OptionGroup label={t('scan.candidates')}>
        {shown.map(({ plate, known, near }) => (
          <OptionRow
            key={plate}
            title={plate}
            subtitle={near ? t('scan.known') : undefined}
            selected={plateKey(plate) === plateKey(typed)}
            onPress={() => onChoose(plate)}
            right={
              known && (
                <Chip
                  label={t(near ? 'scan.near' : 'scan.known')}
                  tone={near ? 'warning' : 'positive'}
                />
              )
            }
          />
        ))}
      </OptionGroup>
    </Labelled>
  );
}
