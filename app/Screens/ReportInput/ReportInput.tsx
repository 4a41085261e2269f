import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';

import { hasNoReport, useDecodeMutation } from '@Api/Aviation/decodeQuery';
import { ApiError } from '@Api/Client/client';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { TextField } from '@Components/Forms/TextField';
import { Screen } from '@Components/Layout/Screen';
import { MAX_REPORT_LENGTH } from '@Constants/aviation';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles } from '@Contexts/ThemeContext';
import type { ApiSchemas } from '@Types/api';

const rawSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_REPORT_LENGTH));

function classifyFailure(
  error: Error | null,
  response: ApiSchemas['DecodeResponse'] | undefined,
): 'noReport' | 'failed' | 'offline' | undefined {
  if (error) return error instanceof ApiError ? 'failed' : 'offline';
  return hasNoReport(response) ? 'noReport' : undefined;
}

export function ReportInput(): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { raw: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'raw',
    rules: { validate: (raw) => rawSchema.safeParse(raw).success },
  });
  const { length } = field.value.trim();
  const decoding = useDecodeMutation();
  const failure = classifyFailure(decoding.error, decoding.data);
  const failureMessage = failure && t(`paste.${failure}`);
  const lengthMessage =
    length === 0 ? t('paste.empty') : t('paste.tooLong', { max: MAX_REPORT_LENGTH, length });

  function openReports({ reports, ignoredTexts }: ApiSchemas['DecodeResponse']): void {
    const [report] = reports;
    if (report && reports.length === 1) {
      navigation.navigate('ReportDetail', { report, ignoredTexts, isUserText: true });
    } else {
      navigation.navigate('PastedReports', { reports, ignoredTexts });
    }
  }

  const decodeText = handleSubmit((values) => {
    const raw = rawSchema.parse(values.raw);
    Keyboard.dismiss();
    const referenceTime = new Date(clock.getTime()).toISOString();
    decoding.mutate(
      { raw, referenceTime },
      {
        onSuccess: (response) => {
          if (hasNoReport(response)) return;
          // Decoded text no longer counts as unsaved input.
          reset({ raw });
          openReports(response);
        },
      },
    );
  });

  function changeText(text: string): void {
    decoding.reset();
    field.onChange(text);
  }

  function clearText(): void {
    decoding.reset();
    reset({ raw: '' });
  }

  return (
    <Screen
      title={t('paste.title')}
      headerActions={
        <IconButton
          icon="backspace-outline"
          label={t('common:actions.clear')}
          isDisabled={field.value === ''}
          onPress={clearText}
        />
      }
      footer={<Button label={t('paste.submit')} isBusy={decoding.isPending} onPress={decodeText} />}
    >
      <TextField
        autoFocus
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        errorMessage={fieldState.error ? lengthMessage : failureMessage}
        value={field.value}
        onChangeText={changeText}
        style={styles.input}
      />
      <AppText variant="caption" color="textSecondary">
        {t('paste.help')}
      </AppText>
      <DiscardGuard hasChanges={fieldState.isDirty && length > 0} isFinished={false} />
    </Screen>
  );
}

const useStyles = createStyles(({ text }) => ({
  input: { height: 180, fontFamily: text.mono.fontFamily, fontSize: text.body.fontSize },
}));
