import { HAZARD_TYPES } from '@truck-nav/core';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipBar,
  Icon,
  Row,
  SEARCH_PILL_HEIGHT,
  Text,
  Touchable,
  floatingPanel,
} from '../../../shared/components';
import { HAZARD_ICONS } from '../../../shared/map';
import { goTo } from '../../../shared/navigation';
import { RADIUS, SPACE, themedStyles, useColours } from '../../../shared/theme';
import { toggled } from '../../../shared/toggled';
import { useSettingsStore } from '../../../store/settingsStore';
import { DataNotices } from '../../sync';
import { HazardBanner } from './HazardBanner';

export function MapHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hiddenTypes, showDocks } = useSettingsStore();
  return (
    <>
      <Touchable onPress={() => goTo('RoutePlanner')} style={styles.search}>
        <Row>
          <Icon name="magnify" colour={useColours().accent} />
          <Text variant="strong" maxScale={1.5}>
            {t('map.search')}
          </Text>
        </Row>
      </Touchable>
      <HazardBanner />
      <DataNotices />
      <ChipBar>
        {HAZARD_TYPES.map(type => (
          <Chip
            key={type}
            icon={hiddenTypes.includes(type) ? 'eye-off' : HAZARD_ICONS[type]}
            label={t(`map.types.${type}`)}
            selected={!hiddenTypes.includes(type)}
            onPress={() => useSettingsStore.setState({ hiddenTypes: toggled(hiddenTypes, type) })}
          />
        ))}
        <Chip
          icon={showDocks ? 'warehouse' : 'eye-off'}
          label={t('map.docks')}
          selected={showDocks}
          onPress={() => useSettingsStore.setState({ showDocks: !showDocks })}
        />
      </ChipBar>
    </>
  );
}

const useStyles = themedStyles(colours => ({
  search: {
    ...floatingPanel(colours),
    borderRadius: RADIUS.pill,
    minHeight: SEARCH_PILL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
}));
