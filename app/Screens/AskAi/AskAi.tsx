import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AI_PROVIDER_QUERY } from '@Api/Learning/aiProviderQuery';
import { useServerQuery } from '@Api/useServerQuery';
import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { TextField } from '@Components/Forms/TextField';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { Skeleton } from '@Components/States/Skeleton';
import { AI_DAILY_LIMIT, MAX_AI_TEXT_LENGTH } from '@Constants/learningLimits';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useTimeFormat } from '@Hooks/useUnits';
import type { ScreenProps } from '@Types/navigation';
import { countCharacters } from '@Utils/text';
import { formatDayAndTime } from '@Utils/timeFormat';

import { AiResultView } from './Components/AiResultView';
import { ProviderNotice } from './Components/ProviderNotice';
import { useAskAi } from './hooks/useAskAi';

export function AskAi({ route }: ScreenProps<'AskAi'>): ReactNode {
  const { t } = useTranslation('askAi');
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [text, setText] = useState(route.params.text);
  const [sentText, setSentText] = useState('');
  const { result, isSending, remainingCount, resetTimeMs, sendText } = useAskAi();
  const provider = useServerQuery(AI_PROVIDER_QUERY);
  const resetTime = formatDayAndTime(resetTimeMs, useNow(), useTimeFormat());

  const length = countCharacters(text);
  const excessLength = length - MAX_AI_TEXT_LENGTH;
  const isLimitReached = remainingCount <= 0;
  const isTextAnswered = result?.status === 'answered' && text === sentText;

  function submitText(): void {
    Keyboard.dismiss();
    setSentText(text);
    void sendText(text);
  }

  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      footer={
        <>
          <AppText aria-live="polite" variant="caption" color="textSecondary" style={styles.quota}>
            {t('remaining', { remainingCount, limit: AI_DAILY_LIMIT })}
          </AppText>
          <Button
            icon={isLimitReached ? 'hourglass-outline' : 'sparkles'}
            label={t(isLimitReached ? 'limitReached' : 'send')}
            isBusy={isSending}
            isDisabled={!provider.data || isLimitReached || excessLength > 0 || text.trim() === ''}
            onPress={submitText}
          />
        </>
      }
    >
      <ProviderNotice query={provider} />
      <TextField
        multiline
        isFullHeight
        label={t('textLabel')}
        errorMessage={excessLength > 0 ? t('tooLong', { count: excessLength }) : undefined}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <AppText variant="caption" color="textSecondary" style={styles.characterCount}>
        {t('characterCount', { characterCount: length, max: MAX_AI_TEXT_LENGTH })}
      </AppText>
      {isSending && <Skeleton heights={[160]} />}
      {result && (
        <View
          onLayout={({ nativeEvent }) =>
            scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced })
          }
        >
          <AiResultView question={sentText} result={result} />
        </View>
      )}
      {isLimitReached && (
        <Notice
          isActionResult={!result}
          icon="hourglass-outline"
          message={t('limitDetail', { resetTime })}
        />
      )}
      <DiscardGuard hasChanges={text !== route.params.text && !isTextAnswered} isFinished={false} />
    </Screen>
  );
}

const useStyles = createStyles(({ text }) => ({
  input: { fontSize: text.body.fontSize },
  characterCount: { textAlign: 'right' },
  quota: { textAlign: 'center' },
}));
