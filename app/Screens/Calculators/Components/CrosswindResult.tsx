import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CautionText } from '@Components/Aviation/CautionText';
import { WrapRow } from '@Components/Layout/WrapRow';
import type { Limits } from '@Types/aviation';
import { formatLimitMessage } from '@Utils/Aviation/limitFormat';
import { exceedsLimit } from '@Utils/Aviation/personalLimits';
import { computeWindComponents, type WindComponents } from '@Utils/Aviation/runwayWind';

import type { CalculatorForm } from '../hooks/useCalculatorForm';
import { ResultValue } from './ResultValue';

/** A smaller component is displayed as 0 and has no direction. */
const MIN_COMPONENT_KT = 0.5;

interface CrosswindResultProps extends Pick<CalculatorForm, 'inputs'> {
  /** The wind can come from any direction, so each component shows its worst case. */
  isWindVariable: boolean;
  limits: Limits;
}

export function CrosswindResult({
  inputs,
  isWindVariable,
  limits,
}: CrosswindResultProps): ReactNode {
  const { t } = useTranslation('calculators');
  const { runwayHeading, windDirection, windSpeed, gust } = inputs;

  function resolveWind(speedKt: number | undefined): WindComponents | undefined {
    if (speedKt === undefined) return undefined;
    if (isWindVariable) return { crosswindKt: speedKt, headwindKt: -speedKt };
    if (runwayHeading.value === undefined || windDirection.value === undefined) return undefined;
    return computeWindComponents(windDirection.value - runwayHeading.value, speedKt);
  }

  const steady = resolveWind(windSpeed.value);
  const gusting = resolveWind(gust.value);
  const { crosswindKt = 0, headwindKt = 0 } = gusting ?? steady ?? {};
  const side = crosswindKt > 0 ? 'fromRight' : 'fromLeft';
  const isTailwind = headwindKt <= -MIN_COMPONENT_KT;
  const speedsKt = {
    wind: windSpeed.value,
    gust: gust.value ?? windSpeed.value,
    crosswind: Math.round(Math.abs(crosswindKt)),
  };
  const exceededNames = (['wind', 'gust', 'crosswind'] as const).filter((name) =>
    exceedsLimit(name, speedsKt[name] ?? null, limits),
  );

  function renderComponent(
    name: keyof WindComponents,
    label: string,
    isAdverse = false,
  ): ReactNode {
    return (
      <ResultValue
        label={label}
        value={steady && Math.abs(steady[name])}
        unit={t('units.kt')}
        detail={gusting && t('crosswind.inGusts', { speed: Math.round(Math.abs(gusting[name])) })}
        color={isAdverse ? 'orange' : undefined}
      />
    );
  }

  const crosswindLabel = t(
    Math.abs(crosswindKt) < MIN_COMPONENT_KT ? 'names.crosswind' : `crosswind.${side}`,
  );
  const headwindLabel = t(isTailwind ? 'crosswind.tailwind' : 'crosswind.headwind');
  return (
    <>
      {/* The values stay level when one label wraps. */}
      <WrapRow variant="tiles" style={{ alignItems: 'flex-end' }}>
        {renderComponent(
          'crosswindKt',
          isWindVariable ? t('crosswind.maxCrosswind') : crosswindLabel,
          exceededNames.includes('crosswind'),
        )}
        {renderComponent(
          'headwindKt',
          isWindVariable ? t('crosswind.maxTailwind') : headwindLabel,
          isTailwind,
        )}
      </WrapRow>
      {exceededNames.length > 0 && (
        <CautionText message={formatLimitMessage('exceeded', exceededNames)} />
      )}
    </>
  );
}
