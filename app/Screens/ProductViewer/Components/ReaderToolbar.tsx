import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { IconButton } from '@Components/Controls/IconButton';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { ProductText } from '@Types/product';

import { addSlashBreaks } from '../addSlashBreaks';

const TEXT_FORMATS = ['reader', 'original'] as const;

interface ReaderToolbarProps {
  sections: ProductText['sections'];
  isOriginal: boolean;
  onOriginalChange: (isOriginal: boolean) => void;
  onSelectSection: (index: number) => void;
}

export function ReaderToolbar({
  sections,
  isOriginal,
  onOriginalChange,
  onSelectSection,
}: ReaderToolbarProps): ReactNode {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasJumpList = !isOriginal && sections.filter(({ title }) => title).length > 1;

  function selectSection(index: number): void {
    setIsSheetOpen(false);
    onSelectSection(index);
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.formats}>
        {isLargeText ? (
          <Chip
            label={t(isOriginal ? 'text.showReader' : 'text.showOriginal')}
            onPress={() => onOriginalChange(!isOriginal)}
          />
        ) : (
          <SegmentedControl
            label={t('text.format')}
            options={TEXT_FORMATS}
            value={isOriginal ? 'original' : 'reader'}
            getOptionLabel={(format) => t(`text.${format}`)}
            onChange={(format) => onOriginalChange(format === 'original')}
          />
        )}
      </View>
      {hasJumpList && (
        <IconButton icon="list" label={t('text.sections')} onPress={() => setIsSheetOpen(true)} />
      )}
      <Sheet title={t('text.jumpTo')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {sections.map(
          ({ title }, index) =>
            title !== null && (
              <ListRow
                key={index}
                title={addSlashBreaks(title)}
                onPress={() => selectSection(index)}
              />
            ),
        )}
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(() => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  formats: { flex: 1 },
}));
