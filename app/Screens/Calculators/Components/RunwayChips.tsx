import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { WrapRow } from '@Components/Layout/WrapRow';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { Limits } from '@Types/aviation';
import { formatLimitMessage } from '@Utils/Aviation/limitFormat';
import { exceedsLimit } from '@Utils/Aviation/personalLimits';
import {
  computeWindComponents,
  convertDirection,
  type RunwayOption,
  type WindComponents,
} from '@Utils/Aviation/runwayWind';

import type { CalculatorForm } from '../hooks/useCalculatorForm';

interface RunwayChipsProps {
  form: CalculatorForm;
  limits: Limits;
}

/** Returns the components of the form's steady wind and gust, as far as they are entered. */
function listComponents(
  { inputs, north, fill }: CalculatorForm,
  runway: RunwayOption,
): WindComponents[] {
  const headingDeg = convertDirection(runway, north, fill?.variationDeg ?? null);
  const windDirectionDeg = inputs.windDirection.value;
  if (headingDeg === null || windDirectionDeg === undefined) return [];
  return [inputs.windSpeed.value, inputs.gust.value]
    .filter((speedKt) => speedKt !== undefined)
    .map((speedKt) => computeWindComponents(windDirectionDeg - headingDeg, speedKt));
}

const roundSpeed = (speedKt: number): number => Math.round(Math.abs(speedKt));

/** "6–11". */
const formatSpeeds = (speedsKt: number[]): string =>
  [...new Set(speedsKt.map(roundSpeed))].join('–');

function RunwayChip({
  form,
  limits,
  runway,
}: RunwayChipsProps & { runway: RunwayOption }): ReactNode {
  const { t } = useTranslation('calculators');
  const styles = useStyles();
  const components = listComponents(form, runway);
  const crosswindsKt = components.map(({ crosswindKt }) => crosswindKt);
  const headwindsKt = components.map(({ headwindKt }) => headwindKt);
  const isSelected = runway.id === form.runwayId;
  const isTailwind = headwindsKt.some((speedKt) => speedKt <= -0.5);
  const isExceeded = crosswindsKt.some((speedKt) =>
    exceedsLimit('crosswind', roundSpeed(speedKt), limits),
  );
  const lines = [
    {
      text: t('crosswind.chips.cross', { speeds: formatSpeeds(crosswindsKt) }),
      isAdverse: isExceeded,
    },
    {
      text: t(`crosswind.chips.${isTailwind ? 'tail' : 'head'}`, {
        speeds: formatSpeeds(headwindsKt),
      }),
      isAdverse: isTailwind,
    },
  ];
  const visibleLines = components.length > 0 ? lines : [];
  const labelParts = [runway.id, ...visibleLines.map(({ text }) => text)];
  if (isExceeded) labelParts.push(formatLimitMessage('exceeded', ['crosswind']));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      onPress={() => form.selectRunway(runway.id)}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <WrapRow>
        <AppText variant="label">{runway.id}</AppText>
        {isExceeded && <Icon name="warning" size={13} color="orange" />}
      </WrapRow>
      {visibleLines.map(({ text, isAdverse }) => (
        <AppText key={text} variant="axis" color={isAdverse ? 'orange' : 'textSecondary'}>
          {text}
        </AppText>
      ))}
    </Touchable>
  );
}

/** A station's runways, each with its components of the entered wind. */
export function RunwayChips({ form, limits }: RunwayChipsProps): ReactNode {
  const { t } = useTranslation('calculators');
  const styles = useStyles();
  return (
    <WrapRow
      variant="tiles"
      role="radiogroup"
      aria-label={t('crosswind.runway')}
      style={styles.group}
    >
      {form.fill?.runways.map((runway) => (
        <RunwayChip key={runway.id} form={form} limits={limits} runway={runway} />
      ))}
    </WrapRow>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  group: { gap: SPACING.sm - 2 },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    // Both ends of a runway share a row.
    flexBasis: isLargeText ? '100%' : '40%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accentText },
}));
