import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { ScreenFrame, useContentStyle } from '@Components/Screen';
import { Sheet } from '@Components/Sheet';
import { SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';

import { NATIVE_LIBRARIES } from './nativeLibraries';
import notices from './notices.json';

type Notice = (typeof notices.packages)[number];

const LIBRARIES = [...NATIVE_LIBRARIES, ...notices.packages];

function RowSeparator(): ReactNode {
  return <View style={{ height: SPACING.sm }} />;
}

export function Licenses(): ReactNode {
  const { t } = useTranslation('about');
  const { system } = useServices();
  const contentStyle = useContentStyle();
  // Outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [notice, setNotice] = useState<Notice>();
  const [isOpen, setIsOpen] = useState(false);

  function openNotice(selectedNotice: Notice): void {
    setNotice(selectedNotice);
    setIsOpen(true);
  }

  return (
    <ScreenFrame title={t('licenses.title')}>
      <FlashList
        data={LIBRARIES}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={RowSeparator}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            accessory={
              'url' in item && <Icon name="open-outline" size={18} color="textSecondary" />
            }
            onPress={() => ('url' in item ? system.openUrl(item.url) : openNotice(item))}
          />
        )}
      />
      {notice && (
        <Sheet title={notice.name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <AppText variant="caption">
            {notices.texts[notice.textIndex] || t('licenses.noText', { license: notice.license })}
          </AppText>
        </Sheet>
      )}
    </ScreenFrame>
  );
}
