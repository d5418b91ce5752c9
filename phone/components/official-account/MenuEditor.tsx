import type { MenuButton, SubButton } from '@carwash/core/api/official-account';
import { MENU_LIMITS } from '@carwash/core/official-account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row, RowGroup } from '@/components/Row';
import { Text } from '@/components/Text';
import { ButtonSheet } from './ButtonSheet';

/** A place in the menu. One past the end is a new button. */
interface Place {
  top: number;
  sub?: number;
}

const icons = { link: 'link-outline', buy: 'card-outline', group: 'list-outline' } as const;

const subButtonsOf = (button?: MenuButton) => (button?.kind === 'group' ? button.buttons : []);

const put = <T,>(list: T[], at: number, item: T | null) => [
  ...list.slice(0, at),
  ...(item ? [item] : []),
  ...list.slice(at + 1),
];

function changed(menu: MenuButton[], { top, sub }: Place, button: MenuButton | null) {
  const group = menu[top];
  if (sub === undefined || group?.kind !== 'group') return put(menu, top, button);
  return put(menu, top, { ...group, buttons: put(group.buttons, sub, button as SubButton | null) });
}

function ButtonRow({ button, onPress }: { button: MenuButton; onPress: () => void }) {
  const { t } = useTranslation();
  const unfilled = button.kind === 'group' && button.buttons.length === 0;
  const kind = t(unfilled ? 'wechat.menu.unfilled' : `wechat.menu.kinds.${button.kind}`);
  return (
    <Row
      icon={icons[button.kind]}
      title={button.name}
      subtitle={button.kind === 'link' ? null : kind}
      onPress={onPress}
    >
      {button.kind === 'link' && (
        <Text tone="muted" numberOfLines={1}>
          {button.url}
        </Text>
      )}
    </Row>
  );
}

interface Props {
  menu: MenuButton[];
  onChange: (menu: MenuButton[]) => void;
}

export function MenuEditor({ menu, onChange }: Props) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Place>();
  const hasRoom = menu.length < MENU_LIMITS.buttons;
  const sells = [...menu, ...menu.flatMap(subButtonsOf)].some(({ kind }) => kind === 'buy');
  const buttonAt = ({ top, sub }: Place) =>
    sub === undefined ? menu[top] : subButtonsOf(menu[top])[sub];
  return (
    <>
      <Text tone="muted">{t('wechat.menu.limits', MENU_LIMITS)}</Text>
      {menu.map((button, top) => (
        <RowGroup key={top}>
          <ButtonRow button={button} onPress={() => setEditing({ top })} />
          {subButtonsOf(button).map((each, sub) => (
            <ButtonRow key={sub} button={each} onPress={() => setEditing({ top, sub })} />
          ))}
          {button.kind === 'group' && button.buttons.length < MENU_LIMITS.subButtons && (
            <Row
              icon="add"
              title={t('wechat.menu.addTo', { name: button.name })}
              onPress={() => setEditing({ top, sub: button.buttons.length })}
            />
          )}
        </RowGroup>
      ))}
      {hasRoom && !sells && (
        <Button
          label={t('wechat.menu.addBuy')}
          icon="card-outline"
          variant="black"
          onPress={() => onChange([...menu, { kind: 'buy', name: t('wechat.menu.buyName') }])}
        />
      )}
      {hasRoom && (
        <Button
          label={t('wechat.menu.add')}
          icon="add"
          variant="outline"
          onPress={() => setEditing({ top: menu.length })}
        />
      )}
      {editing && (
        <ButtonSheet
          button={buttonAt(editing)}
          inGroup={editing.sub !== undefined}
          onSave={(button) => {
            onChange(changed(menu, editing, button));
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
