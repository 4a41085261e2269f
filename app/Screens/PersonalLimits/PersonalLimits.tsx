import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { FormNumberField } from '@Components/Forms/FormNumberField';
import { Screen } from '@Components/Layout/Screen';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ListSection } from '@Components/Lists/ListSection';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { LIMIT_NAMES, LIMIT_UNITS } from '@Constants/aviation';
import { useStore } from '@Contexts/useStore';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import { personalLimitsStore } from '@Stores/personalLimitsStore';
import type { LimitName, Limits } from '@Types/aviation';
import { type NumberRule, parseNumberInput } from '@Utils/numberInput';
import { showToast } from '@Utils/toast';

type LimitTexts = Record<string, string>;

const SPEED_RULE = { min: 1, max: 99 };

const LIMIT_RULES: Record<LimitName, NumberRule> = {
  ceiling: { min: 100, max: 20_000, isWhole: true },
  visibility: { min: 0.25, max: 10 },
  wind: SPEED_RULE,
  gust: SPEED_RULE,
  crosswind: SPEED_RULE,
};

const SECTIONS = [
  { key: 'minimums', names: ['ceiling', 'visibility'] },
  { key: 'maximums', names: ['wind', 'gust', 'crosswind'] },
] as const;

const PERIODS = ['day', 'night'] as const;

function formatLimits(limits: Limits): LimitTexts {
  return Object.fromEntries(LIMIT_NAMES.map((name) => [name, String(limits[name] ?? '')]));
}

function parseLimits(texts: LimitTexts): Limits {
  return Object.fromEntries(
    LIMIT_NAMES.map((name) => [name, parseNumberInput(texts[name] ?? '', LIMIT_RULES[name]).value]),
  );
}

export function PersonalLimits(): ReactNode {
  const { t } = useTranslation('aviation');
  const store = useStore(personalLimitsStore);
  const limits = usePersonalLimits();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { day: formatLimits(limits.day), night: formatLimits(limits.night) },
  });
  const submitForm = handleSubmit(
    ({ day, night }) =>
      setIsSaved(store.setState({ day: parseLimits(day), night: parseLimits(night) })),
    () => showToast(t('limits.invalid')),
  );

  return (
    <Screen
      title={t('limits.title')}
      footer={<Button label={t('limits.save')} onPress={submitForm} />}
    >
      <AppText color="textSecondary">{t('limits.introduction')}</AppText>
      <UnparsedStoreNotice store={personalLimitsStore} />
      {SECTIONS.map(({ key, names }) => (
        <ListSection key={key} title={t(`limits.${key}`)}>
          {names.map((name) => (
            <WrapRow key={name} variant="tiles">
              {PERIODS.map((period) => (
                <FormNumberField
                  key={period}
                  control={control}
                  name={`${period}.${name}`}
                  rule={LIMIT_RULES[name]}
                  label={t(`limits.${period}Label`, { name: t(`limits.names.${name}`) })}
                  unit={t(`units.${LIMIT_UNITS[name]}`)}
                  placeholder={t(`limits.${period}Placeholder`)}
                />
              ))}
            </WrapRow>
          ))}
        </ListSection>
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('limits.definitions')}
      </AppText>
      <DiscardGuard hasChanges={formState.isDirty} isFinished={isSaved} />
    </Screen>
  );
}
