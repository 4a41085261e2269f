import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import type { Advisory } from '@Types/aviation';
import { type AdvisoryGroup, getAdvisoryHue } from '@Utils/Aviation/advisories';
import { formatAdvisoryAltitudes, formatAdvisoryName } from '@Utils/Aviation/advisoryFormat';
import { formatZuluTime, preventWrap } from '@Utils/Aviation/aviationFormat';
import { formatTimeRange, type TimeFormatter } from '@Utils/Aviation/conditionsFormat';
import { capitalizeText, joinDetails } from '@Utils/text';
import { formatCompassPoint } from '@Utils/unitFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Heading } from '../Heading';
import { CautionText } from './CautionText';

function AdvisoryDetails({ advisory }: { advisory: Advisory }): ReactNode {
  const { t } = useTranslation(['advisories', 'aviation']);
  const styles = useStyles();
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const { validFrom, validTo, snapshotTime, towardDeg, speedKt } = advisory;
  const formatValidity = (formatTime: TimeFormatter): string =>
    snapshotTime ? formatTime(snapshotTime) : formatTimeRange(validFrom, validTo, formatTime);
  const time = joinDetails([
    t('aviation:deviceTime', { time: formatValidity(formatDeviceTime) }),
    preventWrap(formatValidity(formatZuluTime)),
  ]);
  const altitudes = formatAdvisoryAltitudes([advisory]);

  return (
    <View style={styles.details}>
      {Date.parse(validTo) <= now && <CautionText message={t('details.expired')} />}
      <AppText>{snapshotTime ? t('details.snapshot', { time }) : time}</AppText>
      {altitudes !== undefined && <AppText>{capitalizeText(altitudes)}</AppText>}
      {towardDeg !== null && Boolean(speedKt) && (
        <AppText>
          {t('details.motion', { direction: formatCompassPoint(towardDeg), speedKt })}
        </AppText>
      )}
      <View style={styles.rawText}>
        <AppText variant="mono">{advisory.raw}</AppText>
      </View>
    </View>
  );
}

/** Each advisory decoded, with its raw text. */
export function AdvisorySheet({
  groups,
  ...sheetProps
}: SheetVisibility & { groups: AdvisoryGroup[] }): ReactNode {
  const { t } = useTranslation('advisories');
  return (
    <Sheet title={t('sheetTitle', { count: groups.length })} {...sheetProps}>
      {groups.map((group) => (
        <Card key={group[0].id}>
          <WrapRow variant="justified">
            <Badge hue={getAdvisoryHue(group[0])} label={formatAdvisoryName(group[0])} />
            <AppText variant="caption" color="textSecondary">
              {group[0].region}
            </AppText>
          </WrapRow>
          <Heading>{group[0].description}</Heading>
          {group.map((advisory) => (
            <AdvisoryDetails key={advisory.id} advisory={advisory} />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  details: { gap: SPACING.xs },
  rawText: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
}));
