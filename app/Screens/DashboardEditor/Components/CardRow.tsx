import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableRow } from '@Components/Lists/EditableRow';
import type { Hue } from '@Constants/colors';
import type { CardType } from '@Stores/dashboardStore';
import type { IconName } from '@Types/icon';

const CARD_ICONS: Record<CardType, { icon: IconName; hue: Hue }> = {
  current: { icon: 'partly-sunny', hue: 'yellow' },
  alerts: { icon: 'warning', hue: 'orange' },
  nextHour: { icon: 'umbrella', hue: 'blue' },
  hourly: { icon: 'analytics', hue: 'teal' },
  outlook: { icon: 'thunderstorm', hue: 'yellow' },
  daily: { icon: 'calendar', hue: 'indigo' },
  radar: { icon: 'map', hue: 'blue' },
  airQuality: { icon: 'leaf', hue: 'green' },
  uv: { icon: 'sunny', hue: 'orange' },
  wind: { icon: 'navigate', hue: 'teal' },
  pressure: { icon: 'speedometer', hue: 'indigo' },
  sun: { icon: 'partly-sunny', hue: 'yellow' },
  moon: { icon: 'moon', hue: 'purple' },
  humidity: { icon: 'water', hue: 'blue' },
  visibility: { icon: 'eye', hue: 'gray' },
  aviation: { icon: 'airplane', hue: 'green' },
};

interface CardRowProps {
  type: CardType;
  onToggle: () => void;
  isVisible?: boolean;
  dragHandle?: ReactNode;
}

export function CardRow({ type, onToggle, isVisible, dragHandle }: CardRowProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const name = t(`cards.${type}.title`);
  return (
    <EditableRow
      {...CARD_ICONS[type]}
      title={name}
      subtitle={t(`cards.${type}.subtitle`)}
      action={isVisible ? 'remove' : 'add'}
      actionLabel={t(isVisible ? 'editor.hide' : 'editor.add', { name })}
      dragHandle={dragHandle}
      onAction={onToggle}
    />
  );
}
