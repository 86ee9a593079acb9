import { NO_DOCK_FILTERS, type DockFilterName, type DockFilters } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../shared/components';
import { useDockStore } from '../../../store/dockStore';

/** Says why the list is empty. `emptiedBy` is undefined while the index is being built. */
export function NoDocks({
  emptiedBy,
  onChange,
}: {
  emptiedBy?: DockFilterName[];
  onChange(change: Partial<DockFilters>): void;
}) {
  const { t } = useTranslation();
  const cache = useDockStore(state => state.cache);
  if (cache === 'none')
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('docks.notDownloaded')}
        detail={t('docks.notDownloadedHelp')}
      />
    );
  if (cache === 'loading' || !emptiedBy)
    return <EmptyState icon="timer-sand" title={t('docks.loading')} />;
  const names = emptiedBy.map(name => t(`docks.filters.${name}`));
  return (
    <EmptyState
      icon="magnify-close"
      title={t('docks.noMatch')}
      detail={
        names.length > 0
          ? t('docks.emptiedBy', { filters: names.join(', ') })
          : t('docks.noMatchHelp')
      }
    >
      {emptiedBy.map((name, at) => (
        <Button
          key={name}
          kind="secondary"
          label={t('docks.turnOff', { filter: names[at] })}
          onPress={() => onChange({ [name]: NO_DOCK_FILTERS[name] })}
        />
      ))}
    </EmptyState>
  );
}
