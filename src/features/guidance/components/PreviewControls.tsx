import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar, Tag } from '../../../shared/components';
import { useGuidanceStore } from '../../../store/guidanceStore';
import { missTurn } from '../utils/previewDrive';

const PACES = [1, 2, 4, 8];

export function PreviewControls() {
  const { t } = useTranslation();
  const pace = useGuidanceStore(state => state.pace);
  return (
    <ChipBar>
      <View style={styles.mark}>
        <Tag solid tone="info" icon="flask" text={t('guidance.simulation')} />
      </View>
      <Chip
        label={t('guidance.pace', { pace })}
        onPress={() =>
          useGuidanceStore.setState({ pace: PACES[(PACES.indexOf(pace) + 1) % PACES.length] })
        }
      />
      <Chip label={t('guidance.missTurn')} onPress={missTurn} />
    </ChipBar>
  );
}

const styles = StyleSheet.create({ mark: { justifyContent: 'center' } });
