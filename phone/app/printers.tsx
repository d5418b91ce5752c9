import type { Printer } from '@carwash/core/api/printers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { AddButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { PrinterChoice } from '@/components/printing/PrinterChoice';
import { PrinterSheet } from '@/components/printing/PrinterSheet';
import { Screen } from '@/components/Screen';
import { useMay } from '@/hooks/useMay';
import { usePrintersQuery } from '@/store/api/printers';

export default function Printers() {
  const { t } = useTranslation();
  const mayEdit = useMay()('settings');
  const query = usePrintersQuery();
  const [editing, setEditing] = useState<{ printer?: Printer } | null>(null);
  return (
    <Screen
      title={t('printing.title')}
      onRefresh={query.refetch}
      floating={mayEdit && <AddButton label={t('printing.add')} onPress={() => setEditing({})} />}
    >
      <Loaded query={query} skeleton={[60, 60]}>
        {(printers) =>
          printers.length > 0 ? (
            <PrinterChoice printers={printers} onEdit={(printer) => setEditing({ printer })} />
          ) : (
            <Empty
              icon="print-outline"
              title={t('printing.none')}
              detail={t(mayEdit ? 'printing.noneDetail' : 'printing.noneForStaff')}
            />
          )
        }
      </Loaded>
      {editing && <PrinterSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
