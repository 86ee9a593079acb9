import type { Dock } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../shared/components';
import { useMinute } from '../../../shared/hooks/useMinute';
import { openingLabel } from '../utils/dockText';

export function OpeningLabel({ dock }: { dock: Dock }) {
  const { t } = useTranslation();
  const { text, tone, isClosed } = openingLabel(dock, useMinute());
  const icon = isClosed
    ? 'door-closed-lock'
    : tone === 'unknown'
      ? 'help-circle-outline'
      : 'clock-outline';
  return (
    <Tag
      tone={tone}
      icon={icon}
      text={isClosed ? `${t('docks.opening.closed')} • ${text}` : text}
    />
  );
}
