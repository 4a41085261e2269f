import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { Heading } from '@Components/Heading';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { LAYER_OPACITIES, PRODUCTS_BY_KIND } from '@Constants/imagery';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import type { Imagery } from '@Hooks/Radar/useImagery';
import { radarStore } from '@Stores/radarStore';
import type { IconName } from '@Types/icon';
import type { ImageryProduct, LayerChoice } from '@Types/imagery';
import { formatPercent } from '@Utils/unitFormat';

import { OverlaySwitch } from './OverlaySwitch';

const PRODUCT_GROUPS = [
  { name: 'radar', products: PRODUCTS_BY_KIND.radar },
  { name: 'satellite', products: [...PRODUCTS_BY_KIND.satellite, ...PRODUCTS_BY_KIND.lightning] },
] as const;

const PRODUCT_ICONS: Record<ImageryProduct, IconName> = {
  precipitation: 'rainy',
  reflectivity: 'radio',
  compositeReflectivity: 'layers',
  precipitationType: 'snow',
  echoTops: 'stats-chart',
  infrared: 'thermometer',
  visible: 'cloud',
  lightningDensity: 'flash',
};

interface LayerSheetProps extends SheetVisibility {
  product: ImageryProduct;
  imagery: Imagery;
  onChoose: (choice: LayerChoice) => void;
  onOpenLegend: () => void;
  onOpenLocalRadar: () => void;
  onOpenStationMap: () => void;
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Heading variant="captionStrong" color="textSecondary">
        {title}
      </Heading>
      {children}
    </View>
  );
}

export function LayerSheet({
  product,
  imagery,
  onChoose,
  onOpenLegend,
  onOpenLocalRadar,
  onOpenStationMap,
  ...visibility
}: LayerSheetProps): ReactNode {
  const { t } = useTranslation(['radar', 'localRadar']);
  const store = useStore(radarStore);
  const selectedOpacity = useStoreState(radarStore, (state) => state.opacity);
  const sourceNames = new Map(imagery.sourceLayers.map((layer) => [layer.sourceId, layer.source]));

  return (
    <Sheet title={t('picker.title')} {...visibility}>
      <ListRow
        icon="locate"
        hue="red"
        title={t('localRadar:title')}
        subtitle={t('localRadar:subtitle')}
        onPress={onOpenLocalRadar}
      />
      {PRODUCT_GROUPS.map(({ name, products }) => (
        <Section key={name} title={t(`picker.${name}`)}>
          <WrapRow variant="chips" role="radiogroup" aria-label={t(`picker.${name}`)}>
            {products.map((option) => (
              <Chip
                key={option}
                icon={PRODUCT_ICONS[option]}
                label={t(`products.${option}.name`)}
                isSelected={option === product}
                onPress={() => onChoose({ product: option, sourceId: undefined })}
              />
            ))}
          </WrapRow>
        </Section>
      ))}
      {imagery.layer && sourceNames.size > 1 && (
        <Section title={t('picker.source')}>
          <SegmentedControl
            label={t('picker.source')}
            options={[...sourceNames.keys()]}
            value={imagery.layer.sourceId}
            getOptionLabel={(sourceId) => sourceNames.get(sourceId) ?? sourceId}
            onChange={(sourceId) =>
              onChoose({ product: imagery.layer?.product ?? product, sourceId })
            }
          />
        </Section>
      )}
      <Section title={t('picker.opacity')}>
        <SegmentedControl
          label={t('picker.opacity')}
          options={LAYER_OPACITIES}
          value={selectedOpacity}
          getOptionLabel={(opacity) => formatPercent(100 * opacity)}
          onChange={(opacity) => store.setState({ opacity })}
        />
      </Section>
      <OverlaySwitch name="alerts" />
      <OverlaySwitch name="reports" />
      <ListRow
        icon="color-palette"
        hue="indigo"
        title={t('legend.title')}
        subtitle={t('legend.detail')}
        onPress={onOpenLegend}
      />
      <ListRow
        icon="airplane"
        hue="teal"
        title={t('picker.stations')}
        subtitle={t('picker.stationsDetail')}
        onPress={onOpenStationMap}
      />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  section: { gap: SPACING.xs, paddingBottom: SPACING.xs },
}));
