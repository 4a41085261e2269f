import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@Components/Lists/ListRow';
import type { IconName } from '@Types/icon';

export interface ProviderLink {
  title: string;
  subtitle: string;
  icon: IconName;
  url: string;
}

export function ProviderLinkRow({ url, ...rowProps }: ProviderLink): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      hue="pink"
      onPress={() => navigation.navigate('ProviderPage', { title: rowProps.title, url })}
    />
  );
}
