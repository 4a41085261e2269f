import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet } from '@Components/Overlays/Sheet';
import { useServices } from '@Contexts/ServicesContext';
import { useRetainedValue } from '@Hooks/useRetainedValue';

import { NATIVE_LIBRARIES } from './nativeLibraries';
import notices from './notices.generated.json';

type Notice = (typeof notices.packages)[number];

const LIBRARIES = [...NATIVE_LIBRARIES, ...notices.packages];

function getLicenseText({ paragraphIndexes }: Notice): string {
  return paragraphIndexes.map((index) => notices.paragraphs[index]).join('\n\n');
}

export function Licenses(): ReactNode {
  const { t } = useTranslation('about');
  const { system } = useServices();
  const [selectedNotice, setSelectedNotice] = useState<Notice>();
  // The sheet keeps its content while it closes.
  const notice = useRetainedValue(selectedNotice);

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
            onPress={() => ('url' in item ? system.openUrl(item.url) : setSelectedNotice(item))}
          />
        )}
      />
      {notice && (
        <Sheet
          title={notice.name}
          isOpen={selectedNotice !== undefined}
          onClose={() => setSelectedNotice(undefined)}
        >
          <AppText variant="caption">
            {getLicenseText(notice) || t('licenses.noText', { license: notice.license })}
          </AppText>
        </Sheet>
      )}
    </ScreenFrame>
  );
}
