import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { useServices } from '@Contexts/ServicesContext';

import { NATIVE_LIBRARIES } from './nativeLibraries';
import notices from './notices.json';

type Notice = (typeof notices.packages)[number];

const LIBRARIES = [...NATIVE_LIBRARIES, ...notices.packages];

export function Licenses(): ReactNode {
  const { t } = useTranslation('about');
  const { system } = useServices();
  // Outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [notice, setNotice] = useState<Notice>();
  const [isOpen, setIsOpen] = useState(false);

  function openNotice(selectedNotice: Notice): void {
    setNotice(selectedNotice);
    setIsOpen(true);
  }

  return (
    <ScreenFrame title={t('licenses.title')}>
      <ScreenList
        data={LIBRARIES}
        ListHeaderComponent={<AppText color="textSecondary">{t('licenses.summary')}</AppText>}
        keyExtractor={({ name }) => name}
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
